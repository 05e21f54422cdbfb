import type { StackScreens } from '@/constants/routes';

export const copyTextScreens: StackScreens = {};
