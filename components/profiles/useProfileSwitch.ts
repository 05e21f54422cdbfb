import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import type { Profile } from '@/domain/records';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { activateProfile, addProfile } from '@/operations/profiles';

import { promptProfileName } from './promptProfileName';

/** Activates an existing or a new profile, then calls `onSwitched`. */
export function useProfileSwitch(onSwitched: (profile: Profile) => void) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { profiles, getProfileName } = useProfiles();
  const { runExclusively } = useExclusiveAction();

  async function switchToProfile(profile: Profile) {
    await activateProfile(profile.id);
    onSwitched(profile);
  }

  async function addAndSwitch() {
    const prompt = { title: t('profiles.add'), submitLabel: t('profiles.addAndSwitch') };
    const name = await promptProfileName(prompt, profiles.map(getProfileName));
    if (name) await switchToProfile(await addProfile(name, downloads));
  }

  return {
    add: () => runExclusively('add', addAndSwitch),
    activate: (profile: Profile) => runExclusively('activate', () => switchToProfile(profile)),
  };
}
