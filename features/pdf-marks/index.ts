import type { StackScreens } from '@/constants/routes';

export const pdfMarksScreens: StackScreens = {};
