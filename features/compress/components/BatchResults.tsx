import { useTranslation } from 'react-i18next';

import { ResultFooter } from '@/components/tool/ResultFooter';
import { ResultNotices } from '@/components/tool/ResultNotices';
import { ToolHeader } from '@/components/tool/ToolFlow';
import { useResultActions, useResultBackStep } from '@/components/tool/useResultActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getGoalLimit, isOverLimit, type CompressGoal } from '@/domain/compressGoal';
import { formatLimit } from '@/domain/formatSize';

import type { Batch } from '../hooks/useBatch';
import { BatchList } from './BatchList';

export function BatchResults({ batch, goal }: { batch: Batch; goal: CompressGoal }) {
  const { t } = useTranslation();
  const { entries, isRunning } = batch;
  const limit = getGoalLimit(goal);
  const actions = useResultActions(entries.flatMap((entry) => entry.result ?? []));
  const { results } = actions;
  const readyCount = results.filter((result) => !isOverLimit(result.sizeBytes, limit)).length;

  function returnToOptions() {
    batch.cancel();
    batch.discardResults();
  }
  useResultBackStep(actions, returnToOptions);

  function renderFooter() {
    if (isRunning)
      return <Button variant="secondary" label={t('common.cancel')} onPress={batch.cancel} />;
    if (results.length === 0)
      return <Button variant="secondary" label={t('common.goBack')} onPress={returnToOptions} />;
    return <ResultFooter actions={actions} isOver={readyCount === 0} />;
  }

  return (
    <Screen
      header={<ToolHeader subtitle={t('common.fileCount', { count: entries.length })} />}
      footer={renderFooter()}
      isScrollable={false}
    >
      <BatchList
        batch={batch}
        header={
          <Card aria-live="polite">
            <Column>
              <Text variant="wordmark">
                {t('batch.readyCount', { ready: readyCount, total: entries.length })}
              </Text>
              <Text variant="caption" color="secondaryText">
                {goal.mode === 'target'
                  ? t('batch.eachUnder', { maximum: formatLimit(goal.limit.maxKB) })
                  : t(`compress.levels.${goal.level}.subtitle`)}
              </Text>
            </Column>
            <ProgressBar
              fraction={readyCount / entries.length}
              tone={isRunning ? 'primary' : 'success'}
            />
          </Card>
        }
        footer={<ResultNotices results={results} />}
      />
    </Screen>
  );
}
