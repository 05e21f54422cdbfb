import { ResultView } from '@/components/tool/ResultView';
import { SourceCard } from '@/components/tool/SourceCard';
import { OptionsScreen, ToolFlow } from '@/components/tool/ToolFlow';
import { useTool } from '@/components/tool/useTool';
import type { SizeLimit } from '@/domain/compressGoal';
import type { ResultFile } from '@/domain/files';

import { chooseOperation } from '../chooseOperation';
import { GoalFields } from '../components/GoalFields';
import { useGoalForm } from '../hooks/useGoalForm';

export function CompressScreen() {
  const tool = useTool<{ file: ResultFile; limit?: SizeLimit }>();
  const goalForm = useGoalForm(tool.route.limit);
  const [source] = tool.sources;

  async function runCompression() {
    const goal = goalForm.submit();
    const operation = goal && (await chooseOperation(source, goal));
    if (!operation) return;
    const limit = goal.mode === 'target' ? goal.limit : undefined;
    await tool.run(async (context) => ({ file: await operation(context), limit }));
  }

  return (
    <ToolFlow
      tool={tool}
      renderResult={({ file, limit }) => (
        <ResultView results={[file]} limit={limit} original={source} onBack={tool.job.reset} />
      )}
    >
      <OptionsScreen onRun={runCompression}>
        <SourceCard source={source} onChange={tool.pickSources} />
        <GoalFields form={goalForm} />
      </OptionsScreen>
    </ToolFlow>
  );
}
