import type { StackScreens } from '@/constants/routes';

export const profilesScreens: StackScreens = {};
