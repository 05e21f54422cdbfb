import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** For a kit that was deleted, or whose profile is no longer the active one. */
export function MissingKitScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={t('kits.kitSubtitle')} />}>
      <EmptyState icon="clipboard-remove-outline" title={t('kits.gone')}>
        <Button variant="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
