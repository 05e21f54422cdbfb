import type { StackScreens } from '@/constants/routes';

import { ViewerScreen } from './screens/ViewerScreen';

export const viewerScreens: StackScreens = { viewer: ViewerScreen };
