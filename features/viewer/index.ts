import type { StackScreens } from '@/constants/routes';

export const viewerScreens: StackScreens = {};
