import type { StackScreens } from '@/constants/routes';

export const photoScreens: StackScreens = {};
