import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultView } from '@/components/tool/ResultView';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen, ToolFlow } from '@/components/tool/ToolFlow';
import { useTool } from '@/components/tool/useTool';
import { Notice } from '@/components/ui/Notice';
import { getGoalLimit, type SizeLimit } from '@/domain/compressGoal';
import type { PickedFile, ResultFile, Source } from '@/domain/files';
import { formatLimit } from '@/domain/formatSize';
import { useAppNavigation, useSlotParams } from '@/hooks/useAppNavigation';

import { chooseOperation } from '../chooseOperation';
import { BatchFlow } from '../components/BatchFlow';
import { GoalFields } from '../components/GoalFields';
import { DEFAULT_LIMIT, useGoalForm } from '../hooks/useGoalForm';

export function CompressScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const slotParams = useSlotParams();
  const [batchFiles, setBatchFiles] = useState<PickedFile[]>();
  const tool = useTool<{ file: ResultFile; limit?: SizeLimit }>({
    onSources(sources): void {
      tool.setSources(sources);
      // A kit slot has already set the limit, which leaves no option to choose.
      if (slotParams.kitSlot) void runCompression(sources[0]);
    },
    onSeveralFiles(files, picker) {
      // Scanned pages are one document, not a batch.
      if (picker === 'scanner')
        navigation.replace('scan', { files, limit: DEFAULT_LIMIT, ...slotParams });
      else setBatchFiles(files);
    },
  });
  const goalForm = useGoalForm(tool.route.limit);
  const [source] = tool.sources;

  async function runCompression(input: Source) {
    const goal = goalForm.submit();
    const operation = goal && (await chooseOperation(input, goal));
    if (!operation) return;
    const limit = getGoalLimit(goal);
    await tool.run(async (context) => ({ file: await operation(context), limit }));
  }

  if (batchFiles) {
    return (
      <BatchFlow files={batchFiles} goalForm={goalForm} onClose={() => setBatchFiles(undefined)} />
    );
  }
  return (
    <ToolFlow
      tool={tool}
      renderResult={({ file, limit }) => (
        <ResultView results={[file]} limit={limit} original={source} onBack={tool.job.reset} />
      )}
    >
      <OptionsScreen onRun={() => runCompression(source)}>
        <SourceCard source={source} onChange={tool.pickSources} />
        {slotParams.limit ? (
          <Notice
            tone="primary"
            message={t('result.limit', { maximum: formatLimit(slotParams.limit.maxKB) })}
          />
        ) : (
          <GoalFields form={goalForm} />
        )}
      </OptionsScreen>
    </ToolFlow>
  );
}
