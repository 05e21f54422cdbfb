import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFile, summarizeSource } from '@/components/files/describeFile';
import { PageThumbnail } from '@/components/files/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Source } from '@/domain/files';

export function SourceRow({
  source,
  ...rowProps
}: { source: Source } & Pick<ListRowProps, 'trailing' | 'onPress'>) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      isFileName
      title={source.name}
      subtitle={describeFile(t, summarizeSource(source))}
      leading={<PageThumbnail file={source} />}
    />
  );
}

interface SourceCardProps {
  source: Source;
  onChange?(): void;
  /** More rows, below the source. */
  children?: ReactNode;
}

export function SourceCard({ source, onChange, children }: SourceCardProps) {
  const { t } = useTranslation();
  return (
    <Card isList>
      <SourceRow
        source={source}
        trailing={
          onChange && <Button variant="text" label={t('common.change')} onPress={onChange} />
        }
      />
      {children}
    </Card>
  );
}
