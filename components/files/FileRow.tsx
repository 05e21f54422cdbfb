import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { FileRecord } from '@/domain/records';

import { describeFile } from './describeFile';
import { RecordThumbnail } from './Thumbnail';

interface FileRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  record: FileRecord;
  /** Appended to the size and the page count or pixels. */
  detail?: string;
}

export function FileRow({ record, detail, ...rowProps }: FileRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      isFileName
      title={record.name}
      subtitle={[describeFile(t, record), detail].filter(Boolean).join(' · ')}
      leading={<RecordThumbnail record={record} />}
    />
  );
}
