import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { promptProfileName } from '@/components/profiles/promptProfileName';
import { useProfileSwitch } from '@/components/profiles/useProfileSwitch';
import { showSnackbar } from '@/components/ui/Snackbar';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import type { Profile } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { countProfileFiles, deleteProfile, renameProfile } from '@/operations/profiles';

import { chooseFileDisposition, chooseProfileAction } from '../profileDialogs';

export function useProfileActions() {
  const { t } = useTranslation();
  const { files, downloads } = useServices();
  const navigation = useAppNavigation();
  const { profiles, getProfileName } = useProfiles();
  const { runExclusively } = useExclusiveAction();
  const [deletingProfileId, setDeletingProfileId] = useState<string>();

  const profileSwitch = useProfileSwitch((profile) => {
    showSnackbar({ message: t('profiles.switched', { name: getProfileName(profile) }) });
    if (navigation.isFocused()) navigation.goBack();
  });

  async function promptAndRename(profile: Profile) {
    const prompt = {
      title: t('common.rename'),
      submitLabel: t('common.done'),
      initialText: getProfileName(profile),
      hint: profile.isDefault ? undefined : t('profiles.renameHint'),
    };
    const otherNames = profiles.filter(({ id }) => id !== profile.id).map(getProfileName);
    const name = await promptProfileName(prompt, otherNames);
    if (name) await renameProfile(profile, name, downloads);
  }

  async function confirmAndDelete(profile: Profile) {
    const { id, name } = profile;
    const fileCount = await countProfileFiles(id);
    const disposition = await chooseFileDisposition(name, fileCount, getProfileName(profiles[0]));
    if (!disposition) return;
    setDeletingProfileId(id);
    await deleteProfile(profile, disposition, files).finally(() => setDeletingProfileId(undefined));
    showSnackbar({ message: t('profiles.deletion.done', { name }) });
  }

  return {
    deletingProfileId,
    ...profileSwitch,
    showActions: (profile: Profile) =>
      runExclusively('choose', async () => {
        const action = await chooseProfileAction(getProfileName(profile), profile.isDefault);
        if (action === 'rename') await promptAndRename(profile);
        if (action === 'delete') await confirmAndDelete(profile);
      }),
  };
}
