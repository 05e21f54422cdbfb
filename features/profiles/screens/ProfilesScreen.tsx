import { useTranslation } from 'react-i18next';

import { ProfileCard } from '@/components/profiles/ProfileCard';
import { ProfileList } from '@/components/profiles/ProfileList';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { useProfileActions } from '../hooks/useProfileActions';

export function ProfilesScreen() {
  const { t } = useTranslation();
  const actions = useProfileActions();
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('profiles.title')} subtitle={t('profiles.subtitle')} />}
      footer={
        <Button icon="account-plus-outline" label={t('profiles.add')} onPress={actions.add} />
      }
    >
      <ProfileList
        renderProfile={(profile) => (
          <ProfileCard
            profile={profile}
            isBusy={profile.id === actions.deletingProfileId}
            onActivate={() => actions.activate(profile)}
            onShowActions={() => actions.showActions(profile)}
          />
        )}
      />
    </Screen>
  );
}
