import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records';
import { findProfile, INITIAL_PROFILE, useProfileStore } from '@/stores/profiles';
import { useSettingsStore } from '@/stores/settings';

export function useProfiles() {
  const { t } = useTranslation();
  const profiles = useProfileStore((state) => state.profiles);
  const activeProfileId = useSettingsStore((state) => state.settings.activeProfileId);
  const getProfileName = (profile: Profile) =>
    profile.isDefault && profile.name === INITIAL_PROFILE.name
      ? t('common.defaultProfileName')
      : profile.name;
  return { profiles, activeProfile: findProfile(profiles, activeProfileId), getProfileName };
}
