import type { StackScreens } from '@/constants/routes';

import { ScanScreen } from './screens/ScanScreen';

export const scanScreens: StackScreens = { scan: ScanScreen };
