import type { StackScreens } from '@/constants/routes';

export const settingsScreens: StackScreens = {};
