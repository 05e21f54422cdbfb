import type { StackScreens } from '@/constants/routes';

import { CopyTextScreen } from './screens/CopyTextScreen';

export const copyTextScreens: StackScreens = { copyText: CopyTextScreen };
