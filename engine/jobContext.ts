import { type ProgressListener, scaleProgress } from '@/domain/progress';

import type { JobName, JobParams, JobResult } from './protocol';
import type { RgbaImage } from './rgbaImage';

/** The I/O of a job. The WebView page and the Node runner each provide one. */
export interface JobContext {
  readFile(uri: string): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  /** Encodes a JPEG whose speed matters more than its size, such as a preview. `quality` is 1 to 100. */
  encodeFastJpeg(image: RgbaImage, quality: number): Promise<Uint8Array>;
  reportProgress: ProgressListener;
  /** Lets pending messages run, resets the host's timeout, and throws `cancelled` after a cancel. */
  yieldControl(): Promise<void>;
}

/** The part of a job's context that code without file I/O needs. */
export type JobControl = Pick<JobContext, 'reportProgress' | 'yieldControl'>;

export type JobHandlers<Names extends JobName> = {
  [Name in Names]: (params: JobParams<Name>, context: JobContext) => Promise<JobResult<Name>>;
};

/** The control of one step that covers the interval `start` to `end` of its parent's progress. */
export function scaleControl(control: JobControl, start: number, end: number): JobControl {
  return { ...control, reportProgress: scaleProgress(control.reportProgress, start, end) };
}
