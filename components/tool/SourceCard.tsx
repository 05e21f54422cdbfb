import { useTranslation } from 'react-i18next';

import { describeFile, getSourceFacts } from '@/components/files/describeFile';
import { PageThumbnail } from '@/components/files/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Source } from '@/domain/files';

export function SourceRow({
  source,
  trailing,
}: { source: Source } & Pick<ListRowProps, 'trailing'>) {
  const { t } = useTranslation();
  return (
    <ListRow
      isFileName
      title={source.name}
      subtitle={describeFile(t, getSourceFacts(source))}
      leading={<PageThumbnail file={source} />}
      trailing={trailing}
    />
  );
}

export function SourceCard({ source, onChange }: { source: Source; onChange?(): void }) {
  const { t } = useTranslation();
  return (
    <Card isList>
      <SourceRow
        source={source}
        trailing={
          onChange && <Button variant="text" label={t('common.change')} onPress={onChange} />
        }
      />
    </Card>
  );
}
