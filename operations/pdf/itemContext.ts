import { throwIfAborted } from '@/domain/errors';
import { scaleProgress, type JobProgress } from '@/domain/progress';

import type { OperationContext } from '../context';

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
