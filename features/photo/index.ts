import type { StackScreens } from '@/constants/routes';

import { PhotoScreen } from './screens/PhotoScreen';

export const photoScreens: StackScreens = { photo: PhotoScreen };
