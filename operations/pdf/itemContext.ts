import { throwIfAborted } from '@/domain/errors';
import type { JobProgress } from '@/domain/progress';

import type { OperationContext } from '../context';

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
