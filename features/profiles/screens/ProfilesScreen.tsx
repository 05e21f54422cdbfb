import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { createNameMatcher } from '@/domain/nameSearch';
import { useProfiles } from '@/hooks/useProfiles';

import { ProfileCard } from '../components/ProfileCard';
import { useProfileActions } from '../hooks/useProfileActions';

const MIN_PROFILE_COUNT_FOR_SEARCH = 7;

export function ProfilesScreen() {
  const { t } = useTranslation();
  const { profiles, getProfileName } = useProfiles();
  const actions = useProfileActions();
  const [query, setQuery] = useState('');
  const matchesQuery = createNameMatcher(query);
  // An operator's newest customers are the ones in use.
  const [defaultProfile, ...addedProfiles] = profiles;
  const visibleProfiles = [defaultProfile, ...addedProfiles.reverse()].filter((profile) =>
    matchesQuery(getProfileName(profile)),
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('profiles.title')} subtitle={t('profiles.subtitle')} />}
      footer={
        <Button icon="account-plus-outline" label={t('profiles.add')} onPress={actions.add} />
      }
    >
      {(profiles.length >= MIN_PROFILE_COUNT_FOR_SEARCH || query !== '') && (
        <View style={styles.search}>
          <SearchField label={t('profiles.search')} query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={t('profiles.title')}
        data={visibleProfiles}
        renderItem={({ item }) => (
          <ProfileCard
            profile={item}
            isBusy={item.id === actions.deletingProfileId}
            onActivate={() => actions.activate(item)}
            onShowActions={() => actions.showActions(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="account-search-outline" title={t('profiles.noMatch')} />
        }
        ListFooterComponent={
          addedProfiles.length === 0 ? (
            <Notice tone="primary" icon="account-multiple-outline" message={t('profiles.hint')} />
          ) : undefined
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
