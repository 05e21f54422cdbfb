import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordThumbnail } from '@/components/files/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/constants/theme';
import { formatSize } from '@/domain/formatSize';
import type { DeletedFile } from '@/stores/fileRecords';

const URGENT_DAYS_LEFT = 3;

interface DeletedFileCardProps extends DeletedFile {
  onRestore(): void;
  onPurge(): void;
}

export function DeletedFileCard({ record, daysLeft, onRestore, onPurge }: DeletedFileCardProps) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={record.name} style={styles.card}>
      <ListRow
        isFileName
        title={record.name}
        subtitle={formatSize(record.sizeBytes)}
        leading={<RecordThumbnail record={record} />}
        accessory={
          <Pill
            label={t('library.trash.daysLeft', { count: daysLeft })}
            tone={daysLeft <= URGENT_DAYS_LEFT ? 'error' : 'primary'}
          />
        }
      />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon="restore"
          label={t('library.trash.restore')}
          onPress={onRestore}
        />
        <Button fill variant="danger" label={t('library.trash.purge')} onPress={onPurge} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingTop: 6 } });
