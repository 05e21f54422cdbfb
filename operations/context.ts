import type { ProgressListener } from '@/domain/progress';
import type { Services } from '@/services';
import { createId } from '@/services/createId';
import { joinUri } from '@/services/files';

export interface OperationContext {
  services: Services;
  /** The tool's cache directory, deleted when the tool closes. */
  jobDirectory: string;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** Returns an unused file URI in the job directory. */
export function createJobUri(context: Pick<OperationContext, 'jobDirectory'>, extension: string) {
  return joinUri(context.jobDirectory, `${createId()}.${extension}`);
}

/** A context for short work that shows no progress and cannot be cancelled. */
export function createSilentContext(services: Services, jobDirectory: string): OperationContext {
  return {
    services,
    jobDirectory,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
}
