import type { StackScreens, TabScreens } from '@/constants/routes';

export const kitsScreens: StackScreens = {};
export const kitsTabs: TabScreens = {};
