export type ProgressStage = 'reading' | 'compressing' | 'processing' | 'recognizing' | 'writing';

export interface JobProgress {
  stage: ProgressStage;
  /** The completed part of the whole job, 0 to 1. */
  fraction: number;
  /** The page or file being processed. `number` is 1-based. */
  item?: { unit: 'page' | 'file'; number: number; count: number };
}

export type ProgressListener = (progress: JobProgress) => void;

/** Maps the 0 to 1 progress of one step onto the interval `start` to `end` of its parent job. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (progress) =>
    onProgress({ ...progress, fraction: start + (end - start) * progress.fraction });
}
