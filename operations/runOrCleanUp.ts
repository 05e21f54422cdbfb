import { throwIfAborted } from '@/domain/errors';
import { createId } from '@/services/createId';
import { joinUri } from '@/services/files';

import type { OperationContext } from './context';

/**
 * Runs `operation` in a directory of its own, which a failure or a cancel deletes. The pages that a
 * failed run has written would otherwise keep the storage full for its retry.
 */
export async function runOrCleanUp<Result>(
  operation: (context: OperationContext) => Promise<Result>,
  context: OperationContext,
): Promise<Result> {
  const jobDirectory = joinUri(context.jobDirectory, createId());
  try {
    const result = await operation({ ...context, jobDirectory });
    throwIfAborted(context.signal);
    return result;
  } catch (error) {
    await context.services.files.remove(jobDirectory).catch(() => undefined);
    throw error;
  }
}
