import type { StackScreens } from '@/constants/routes';

import { OfficialSourcesScreen } from './screens/OfficialSourcesScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { FirstRunScreen } from './screens/FirstRunScreen';

export const settingsScreens: StackScreens = {
  settings: SettingsScreen,
  officialSources: OfficialSourcesScreen,
  privacy: PrivacyScreen,
};
