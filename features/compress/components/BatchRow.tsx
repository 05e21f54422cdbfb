import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFile } from '@/components/files/describeFile';
import { PageThumbnail } from '@/components/files/Thumbnail';
import { showFullScreenPreview } from '@/components/tool/showFullScreenPreview';
import { FitPill } from '@/components/tool/SizeMeter';
import { SourceRow } from '@/components/tool/SourceCard';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { getGoalLimit } from '@/domain/compressGoal';
import type { BatchEntry } from '@/operations/batch';

import type { Batch } from '../hooks/useBatch';

export function BatchRow({ entry, batch }: { entry: BatchEntry; batch: Batch }) {
  const { t } = useTranslation();
  const { file, source, result, errorCode, fraction } = entry;
  const { goal, isRunning } = batch;

  function renderAction(): ReactNode {
    if (errorCode === 'passwordRequired') {
      return (
        <Button
          variant="secondary"
          label={t('common.open')}
          disabled={isRunning}
          onPress={() => batch.unlockEntry(entry)}
        />
      );
    }
    if (!goal)
      return (
        <IconButton
          icon="close"
          label={t('batch.remove')}
          onPress={() => batch.removeEntry(entry)}
        />
      );
    if (!source) return null;
    if (fraction !== undefined) return <Pill label={`${Math.floor(fraction * 100)}%`} />;
    if (isRunning)
      return errorCode ? null : <Pill icon="clock-outline" label={t('batch.waiting')} />;
    return (
      <Button
        variant="secondary"
        label={t('common.run')}
        onPress={() => batch.compressEntries([entry], goal)}
      />
    );
  }

  if (result) {
    const limit = goal && getGoalLimit(goal);
    return (
      <ListRow
        isFileName
        title={result.name}
        subtitle={describeFile(t, result)}
        leading={<PageThumbnail file={result} />}
        accessory={<FitPill sizeBytes={result.sizeBytes} limit={limit} />}
        onPress={() => showFullScreenPreview({ result, original: source })}
      />
    );
  }
  if (source && !errorCode) return <SourceRow source={source} trailing={renderAction()} />;
  const needsPassword = errorCode === 'passwordRequired';
  return (
    <ListRow
      isFileName
      title={source?.name ?? file.name ?? t('batch.unnamedFile')}
      subtitle={t(`errors.${errorCode ?? 'unexpected'}.title`)}
      leading={
        <IconTile
          size={44}
          name={needsPassword ? 'lock-outline' : 'alert-circle-outline'}
          tone={needsPassword ? 'warning' : 'error'}
        />
      }
      trailing={renderAction()}
    />
  );
}
