import type { TabScreens } from '@/constants/routes';

import { HomeScreen } from './screens/HomeScreen';

export const homeTabs: TabScreens = { home: HomeScreen };
