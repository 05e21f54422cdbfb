import type { StackScreens } from '@/constants/routes';

export const scanScreens: StackScreens = {};
