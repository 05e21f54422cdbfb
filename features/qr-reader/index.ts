import type { StackScreens } from '@/constants/routes';

export const qrReaderScreens: StackScreens = {};
