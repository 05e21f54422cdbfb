import type { JobContext } from '../jobContext';

/** The part of a job that is left for writing the file after the last page. */
const WRITING_FRACTION = 0.1;

/** Returns a function to await before each of `pageCount` pages. It throws after a cancel. */
export function createPageReporter(
  context: JobContext,
  pageCount: number,
  startFraction = 0,
): () => Promise<void> {
  let doneCount = 0;
  return () => {
    const pageFraction = (1 - WRITING_FRACTION - startFraction) / pageCount;
    const fraction = startFraction + pageFraction * doneCount;
    doneCount += 1;
    const item = { unit: 'page', number: doneCount, count: pageCount } as const;
    context.reportProgress({ stage: 'processing', fraction, item });
    return context.yieldControl();
  };
}
