import type { StackScreens, TabScreens } from '@/constants/routes';

import { ImagesToPdfScreen } from './screens/ImagesToPdfScreen';
import { LockScreen } from './screens/LockScreen';
import { MergeScreen } from './screens/MergeScreen';
import { OrganizeScreen } from './screens/OrganizeScreen';
import { PdfToJpgScreen } from './screens/PdfToJpgScreen';
import { PdfToolsScreen } from './screens/PdfToolsScreen';
import { SplitScreen } from './screens/SplitScreen';
import { UnlockScreen } from './screens/UnlockScreen';

export const pdfToolsScreens: StackScreens = {
  merge: MergeScreen,
  split: SplitScreen,
  organize: OrganizeScreen,
  imagesToPdf: ImagesToPdfScreen,
  pdfToJpg: PdfToJpgScreen,
  lock: LockScreen,
  unlock: UnlockScreen,
};

export const pdfToolsTabs: TabScreens = { pdfTools: PdfToolsScreen };
