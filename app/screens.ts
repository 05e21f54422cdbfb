import type { StackScreens, TabScreens } from '@/constants/routes';
import { compressScreens } from '@/features/compress';
import { copyTextScreens } from '@/features/copy-text';
import { homeTabs } from '@/features/home';
import { idCardScreens } from '@/features/id-card';
import { kitsScreens, kitsTabs } from '@/features/kits';
import { libraryScreens, libraryTabs } from '@/features/library';
import { pdfMarksScreens } from '@/features/pdf-marks';
import { pdfToolsScreens, pdfToolsTabs } from '@/features/pdf-tools';
import { photoScreens } from '@/features/photo';
import { profilesScreens } from '@/features/profiles';
import { qrReaderScreens } from '@/features/qr-reader';
import { scanScreens } from '@/features/scan';
import { settingsScreens } from '@/features/settings';
import { viewerScreens } from '@/features/viewer';

/** In dock order. */
export const TAB_SCREENS: TabScreens = {
  ...homeTabs,
  ...pdfToolsTabs,
  ...libraryTabs,
  ...kitsTabs,
};

export const STACK_SCREENS: StackScreens = {
  ...compressScreens,
  ...photoScreens,
  ...idCardScreens,
  ...scanScreens,
  ...pdfToolsScreens,
  ...pdfMarksScreens,
  ...qrReaderScreens,
  ...copyTextScreens,
  ...kitsScreens,
  ...libraryScreens,
  ...viewerScreens,
  ...profilesScreens,
  ...settingsScreens,
};
