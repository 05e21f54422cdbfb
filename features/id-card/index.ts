import type { StackScreens } from '@/constants/routes';

export const idCardScreens: StackScreens = {};
