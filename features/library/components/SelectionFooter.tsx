import { useTranslation } from 'react-i18next';

import type { FileActions } from '@/components/files/useFileActions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import type { FileRecord } from '@/domain/records';

interface SelectionFooterProps {
  records: FileRecord[];
  actions: FileActions;
}

export function SelectionFooter({ records, actions }: SelectionFooterProps) {
  const { t } = useTranslation();
  const isEmpty = records.length === 0;
  return (
    <Row gap="sm">
      <Button
        fill
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        disabled={isEmpty}
        isBusy={actions.busyAction === 'sheet'}
        onPress={() => actions.runAction('sheet', records)}
      />
      <Button
        fill
        variant="danger"
        icon="trash-can-outline"
        label={t('common.delete')}
        disabled={isEmpty}
        isBusy={actions.busyAction === 'delete'}
        onPress={() => actions.runAction('delete', records)}
      />
      <IconButton
        icon="dots-vertical"
        label={t('library.moreOptions')}
        disabled={isEmpty}
        isBusy={actions.busyAction === 'download' || actions.busyAction === 'whatsApp'}
        onPress={() => actions.showActions(records)}
      />
    </Row>
  );
}
