import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { createNameMatcher } from '@/domain/nameSearch';
import type { Profile } from '@/domain/records';
import { useProfiles } from '@/hooks/useProfiles';

const MIN_PROFILE_COUNT_FOR_SEARCH = 7;

export function ProfileList({ renderProfile }: { renderProfile(profile: Profile): ReactElement }) {
  const { t } = useTranslation();
  const { profiles, getProfileName } = useProfiles();
  const [query, setQuery] = useState('');
  const matchesQuery = createNameMatcher(query);
  // An operator's newest customers are the ones in use.
  const [defaultProfile, ...addedProfiles] = profiles;
  const visibleProfiles = [defaultProfile, ...addedProfiles.reverse()].filter((profile) =>
    matchesQuery(getProfileName(profile)),
  );

  return (
    <>
      {(profiles.length >= MIN_PROFILE_COUNT_FOR_SEARCH || query !== '') && (
        <View style={styles.search}>
          <SearchField label={t('profiles.search')} query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={t('profiles.title')}
        data={visibleProfiles}
        renderItem={({ item }) => renderProfile(item)}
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
    </>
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
