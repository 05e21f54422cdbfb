import { useTranslation } from 'react-i18next';

import { ProgressScreen } from '@/components/tool/JobScreens';
import { OptionsScreen, ToolHeader } from '@/components/tool/ToolFlow';
import { Text } from '@/components/ui/Text';
import type { PickedFile } from '@/domain/files';

import { useBatch } from '../hooks/useBatch';
import type { GoalForm } from '../hooks/useGoalForm';
import { BatchList } from './BatchList';
import { BatchResults } from './BatchResults';
import { GoalFields } from './GoalFields';

interface BatchFlowProps {
  files: PickedFile[];
  goalForm: GoalForm;
  onClose(): void;
}

/** Compress to KB for several files: one goal, and a status for each file. */
export function BatchFlow({ files, goalForm, onClose }: BatchFlowProps) {
  const { t } = useTranslation();
  const batch = useBatch(files, onClose);
  const { entries, goal, importState } = batch;

  if (importState.status === 'idle') return null;
  if (importState.status === 'running') {
    return (
      <ProgressScreen header={<ToolHeader />} progress={importState.progress} onCancel={onClose} />
    );
  }
  if (goal) return <BatchResults batch={batch} goal={goal} />;

  function runBatch() {
    const nextGoal = goalForm.submit();
    if (nextGoal) void batch.compressEntries(entries, nextGoal);
  }

  return (
    <OptionsScreen
      onRun={runBatch}
      isRunDisabled={!entries.some((entry) => entry.source)}
      isScrollable={false}
    >
      <BatchList
        batch={batch}
        header={
          <>
            <GoalFields form={goalForm} />
            <Text variant="section" role="heading">
              {t('common.fileCount', { count: entries.length })}
            </Text>
          </>
        }
      />
    </OptionsScreen>
  );
}
