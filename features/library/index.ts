import type { StackScreens, TabScreens } from '@/constants/routes';

import { LibraryScreen } from './screens/LibraryScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export const libraryScreens: StackScreens = { recentlyDeleted: RecentlyDeletedScreen };
export const libraryTabs: TabScreens = { library: LibraryScreen };
