import type { StackScreens } from '@/constants/routes';

import { CompressScreen } from './screens/CompressScreen';

export const compressScreens: StackScreens = { compress: CompressScreen };
