import type { SizeLimit } from '@/domain/compressGoal';
import type { ResultFile } from '@/domain/files';
import type { Operation } from '@/hooks/useJob';

import { confirmSignatureLoss } from './confirmSignatureLoss';
import { useTool } from './useTool';

export type PdfTool = ReturnType<typeof usePdfTool>;

export function usePdfTool(options?: Parameters<typeof useTool>[0]) {
  const tool = useTool<{ files: ResultFile[]; limit?: SizeLimit }>(options);
  return {
    ...tool,
    /** The source of a tool that takes one PDF, once it is chosen. */
    pdf: tool.sources.find((source) => source.kind === 'pdf'),
    /** Asks before a digital signature is lost. The result is measured against `limit`. */
    async confirmAndRun(operation: Operation<ResultFile | ResultFile[]>, limit?: SizeLimit) {
      if (!(await confirmSignatureLoss(tool.sources))) return;
      await tool.run(async (context) => ({ files: [await operation(context)].flat(), limit }));
    },
  };
}
