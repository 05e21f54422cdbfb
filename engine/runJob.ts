import { clearDocumentCache } from './document/documentCache';
import { documentHandlers } from './document/handlers';
import { editHandlers } from './edit/handlers';
import type { JobContext, JobHandlers } from './jobContext';
import { pixelHandlers } from './pixels/handlers';
import type { JobName, JobParams, JobResult } from './protocol';

const handlers: JobHandlers<JobName> = { ...documentHandlers, ...editHandlers, ...pixelHandlers };

/** The caller runs one job at a time. */
export function runJob<Name extends JobName>(
  name: Name,
  params: JobParams<Name>,
  context: JobContext,
): Promise<JobResult<Name>> {
  // Only renderPages reads the cache, and the other jobs need its memory.
  if (name !== 'renderPages') clearDocumentCache();
  return handlers[name](params, context);
}
