import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SkeletonRows } from '@/components/files/SkeletonRows';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, useBottomClearance } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';
import { formKits } from '@/stores/formKits';

import { KitCard } from '../components/KitCard';

export function KitsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bottomClearance = useBottomClearance();
  const { activeProfile } = useProfiles();
  const { records, isLoading } = formKits.useStore();
  const kits = [...records].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  const openNewKit = () => navigation.navigate('newKit');

  const header = (
    <Header
      isTab
      title={t('kits.title')}
      subtitle={
        activeProfile.isDefault
          ? t('kits.subtitle')
          : t('kits.subtitleFor', { name: activeProfile.name })
      }
      actions={
        <IconButton icon="plus" overlay="onGradient" label={t('kits.new')} onPress={openNewKit} />
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('kits.empty.title')}
      message={t('kits.empty.message')}
    >
      <Button icon="plus" label={t('kits.empty.action')} onPress={openNewKit} />
    </EmptyState>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <FlatList
        data={kits}
        renderItem={({ item }) => <KitCard kit={item} />}
        ListEmptyComponent={isLoading ? <SkeletonRows /> : emptyState}
        contentContainerStyle={[styles.list, { paddingBottom: bottomClearance + SPACING.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
