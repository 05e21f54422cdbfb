import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { scanDrafts } from '@/stores/scanDrafts';

export function UnfinishedScan() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = scanDrafts.useStore((state) => state.records);
  if (drafts.length === 0) return null;
  const pageCount = drafts.reduce((count, draft) => count + draft.pages.length, 0);
  return (
    <Card isList>
      <ListRow
        hasChevron
        title={t('scan.draft.title')}
        subtitle={t('scan.draft.waiting', { count: pageCount })}
        leading={<IconTile name="history" tone="warning" />}
        onPress={() => navigation.navigate('scan')}
      />
    </Card>
  );
}
