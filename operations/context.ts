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

/** A context for work that shows no progress. Without `signal` it cannot be cancelled. */
export function createSilentContext(
  services: Services,
  jobDirectory: string,
  signal = new AbortController().signal,
): OperationContext {
  return { services, jobDirectory, signal, onProgress: () => undefined };
}

/** The context of a step whose own progress is not reported. */
export function silenceProgress({ services, jobDirectory, signal }: OperationContext) {
  return createSilentContext(services, jobDirectory, signal);
}
