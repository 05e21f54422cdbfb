import type { StackScreens } from '@/constants/routes';

import { QrReaderScreen } from './screens/QrReaderScreen';

export const qrReaderScreens: StackScreens = { qrReader: QrReaderScreen };
