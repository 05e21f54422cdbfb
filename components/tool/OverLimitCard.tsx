import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ACCENTS } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { BYTES_PER_KB, type SizeLimit } from '@/domain/compressGoal';
import type { ResultFile } from '@/domain/files';
import { formatLimit } from '@/domain/formatSize';
import { useAppNavigation, useSlotParams, useToolRoute } from '@/hooks/useAppNavigation';

interface OverLimitCardProps {
  result: ResultFile;
  /** The uncompressed input, which gives the next tool better pages to start from. */
  original?: { uri: string; name: string };
  limit: SizeLimit;
  /** Returns to the tool's options. */
  onBack(): void;
}

export function OverLimitCard({ result, original = result, limit, onBack }: OverLimitCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toolId } = useToolRoute();
  const slotParams = useSlotParams();
  // A kit slot's rule and a photo's size each fix the limit.
  const isLimitFixed = slotParams.kitSlot !== undefined || toolId === 'photo';
  const fittingPageCount = Math.floor(
    (result.pageCount * limit.maxKB * BYTES_PER_KB) / result.sizeBytes,
  );
  const params = { ...slotParams, files: [{ uri: original.uri, name: original.name }], limit };

  function removePages() {
    // Organize's own options still hold the uncompressed pages and the edits so far.
    if (toolId === 'organize') onBack();
    else navigation.push('organize', params);
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="title">{t('result.over.title')}</Text>
        <Text color="secondaryText">
          {t('result.over.message', { maximum: formatLimit(limit.maxKB) })}
        </Text>
      </Column>
      <Column>
        {result.pageCount > 1 && (
          <>
            <ListRow
              hasChevron
              title={t('result.over.removePages')}
              subtitle={
                fittingPageCount > 0
                  ? t('result.over.fittingPages', { count: fittingPageCount })
                  : undefined
              }
              leading={<IconTile name="file-remove-outline" accent={TOOLS.organize.accent} />}
              onPress={removePages}
            />
            <ListRow
              hasChevron
              title={t('result.over.split')}
              subtitle={t('result.over.splitHint')}
              leading={<IconTile name={TOOLS.split.icon} accent={ACCENTS.violet} />}
              onPress={() => navigation.push('split', params)}
            />
          </>
        )}
        <ListRow
          hasChevron
          title={t(isLimitFixed ? 'common.goBack' : 'result.over.changeLimit')}
          subtitle={t(isLimitFixed ? 'result.over.goBackHint' : 'result.over.changeLimitHint')}
          leading={
            <IconTile name={isLimitFixed ? 'arrow-left' : 'tune-variant'} accent={ACCENTS.green} />
          }
          onPress={onBack}
        />
      </Column>
    </Card>
  );
}
