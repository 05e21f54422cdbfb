import type { StackScreens } from '@/constants/routes';

import { ProfilesScreen } from './screens/ProfilesScreen';

export const profilesScreens: StackScreens = { profiles: ProfilesScreen };
