import type { StackScreens, TabScreens } from '@/constants/routes';

export const pdfToolsScreens: StackScreens = {};
export const pdfToolsTabs: TabScreens = {};
