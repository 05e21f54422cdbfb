import { throwIfAborted } from '@/domain/errors';
import { scaleProgress, type JobProgress, type ProgressListener } from '@/domain/progress';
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

/** The context of one step that covers the interval `start` to `end` of its job's progress. */
export function scaleContext(
  context: OperationContext,
  start: number,
  end: number,
): OperationContext {
  return { ...context, onProgress: scaleProgress(context.onProgress, start, end) };
}

/** Reports the start of `item`, and returns a context whose progress covers that item alone. */
export function startItem(
  context: OperationContext,
  item: NonNullable<JobProgress['item']>,
): OperationContext {
  throwIfAborted(context.signal);
  const reportFraction = (itemFraction: number) => {
    const fraction = (item.number - 1 + itemFraction) / item.count;
    context.onProgress({ stage: 'processing', fraction, item });
  };
  reportFraction(0);
  return { ...context, onProgress: ({ fraction }) => reportFraction(fraction) };
}
