import type { StackScreens } from '@/constants/routes';

import { IdCardScreen } from './screens/IdCardScreen';

export const idCardScreens: StackScreens = { idCard: IdCardScreen };
