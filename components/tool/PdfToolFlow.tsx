import type { ReactNode } from 'react';

import { confirmDiscard } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/Notice';
import { isOverLimit } from '@/domain/compressGoal';
import { useBackStep } from '@/hooks/useBackStep';

import { ResultView } from './ResultView';
import { ToolFlow } from './ToolFlow';
import type { PdfTool } from './usePdfTool';

/** Mounted with the options only: the other steps handle Back themselves. */
function DiscardGuard() {
  useBackStep(async (close) => {
    if (await confirmDiscard()) close();
  });
  return null;
}

interface PdfToolFlowProps {
  tool: PdfTool;
  /** False while a tool that keeps its own inputs has some. */
  requiresSource?: boolean;
  /** Whether Back from the options asks before it closes the tool. */
  hasEdits?: boolean;
  /** The next step, shown when the result has several files and some are over the limit. */
  overLimitAdvice?: string;
  /** Confirms a change that the result's preview does not show. */
  successMessage?: string;
  /** The options step. */
  children: ReactNode;
}

export function PdfToolFlow({
  tool,
  requiresSource,
  hasEdits,
  overLimitAdvice,
  successMessage,
  children,
}: PdfToolFlowProps) {
  return (
    <ToolFlow
      tool={tool}
      requiresSource={requiresSource}
      renderResult={({ files, limit }) => (
        <ResultView results={files} limit={limit} onBack={tool.job.reset}>
          {successMessage && <Notice tone="success" message={successMessage} />}
          {overLimitAdvice &&
            files.length > 1 &&
            files.some((file) => isOverLimit(file.sizeBytes, limit)) && (
              <Notice tone="warning" message={overLimitAdvice} />
            )}
        </ResultView>
      )}
    >
      {hasEdits && <DiscardGuard />}
      {children}
    </ToolFlow>
  );
}
