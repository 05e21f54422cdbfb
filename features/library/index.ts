import type { StackScreens, TabScreens } from '@/constants/routes';

export const libraryScreens: StackScreens = {};
export const libraryTabs: TabScreens = {};
