import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/dialogs';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { showErrorSnackbar } from '@/components/ui/Snackbar';
import { Text } from '@/components/ui/Text';
import type { ScanDraft } from '@/domain/scanDraft';
import { useServices } from '@/hooks/useServices';
import { removeScanDraft } from '@/operations/scanDrafts';

export function DraftCard({ draft, onContinue }: { draft: ScanDraft; onContinue(): void }) {
  const { t } = useTranslation();
  const { files } = useServices();

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      icon: 'file-remove-outline',
      tone: 'error',
      title: t('scan.draft.discardTitle'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
    });
    if (isConfirmed) await removeScanDraft(draft, files).catch(showErrorSnackbar);
  }

  return (
    <Card>
      <Row>
        <IconTile name="history" tone="warning" />
        <Column fill>
          <Text variant="title">{t('scan.draft.title')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('scan.draft.waiting', { count: draft.pages.length })}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button fill variant="danger" label={t('common.discard.confirm')} onPress={discardDraft} />
        <Button fill variant="secondary" label={t('scan.draft.continue')} onPress={onContinue} />
      </Row>
    </Card>
  );
}
