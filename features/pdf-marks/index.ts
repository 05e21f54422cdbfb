import type { StackScreens } from '@/constants/routes';

import { PageNumbersScreen } from './screens/PageNumbersScreen';
import { SignScreen } from './screens/SignScreen';
import { WatermarkScreen } from './screens/WatermarkScreen';

export const pdfMarksScreens: StackScreens = {
  sign: SignScreen,
  watermark: WatermarkScreen,
  pageNumbers: PageNumbersScreen,
};
