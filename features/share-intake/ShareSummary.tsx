import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '@/components/files/Thumbnail';
import { SavingForRow } from '@/components/profiles/SavingForRow';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { sumSizeBytes } from '@/domain/files';
import { formatSize } from '@/domain/formatSize';
import type { AcceptedFile, ShareContents } from '@/operations/inspectShare';

import { describeRejections } from './describeRejections';

const MAX_THUMBNAIL_COUNT = 3;

function ThumbnailStack({ accepted }: { accepted: AcceptedFile[] }) {
  return (
    <Row gap="xs">
      {accepted.slice(0, MAX_THUMBNAIL_COUNT).map(({ file, kind }, index) => (
        <Thumbnail
          key={index}
          uri={kind === 'image' ? file.uri : undefined}
          icon={kind === 'image' ? 'image-outline' : 'file-pdf-box'}
          style={index > 0 && styles.overlap}
        />
      ))}
    </Row>
  );
}

/** The files that a tool will receive, and those that it will not. `accepted` is not empty. */
export function ShareSummary({ accepted, rejected }: ShareContents) {
  const { t } = useTranslation();
  const totalBytes = sumSizeBytes(accepted);
  const singleName = accepted.length === 1 ? accepted[0].file.name : undefined;
  return (
    <>
      <Card isList>
        <ListRow
          isFileName
          title={singleName ?? t('common.fileCount', { count: accepted.length })}
          subtitle={t('shareIntake.origin', { size: formatSize(totalBytes) })}
          leading={<ThumbnailStack accepted={accepted} />}
        />
        <SavingForRow />
      </Card>
      {rejected.length > 0 && (
        <Notice
          tone="warning"
          title={t('shareIntake.skipped', { count: rejected.length })}
          message={describeRejections(t, rejected)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ overlap: { marginLeft: -20 } });
