import type { ProgressListener } from '@/domain/progress';

import type { JobName, JobParams, JobResult } from './protocol';

/** The I/O of a job. The WebView page and the Node runner each provide one. */
export interface JobContext {
  readFile(uri: string): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  reportProgress: ProgressListener;
  /** Lets pending messages run, resets the host's timeout, and throws `cancelled` after a cancel. */
  yieldControl(): Promise<void>;
}

export type JobHandlers<Names extends JobName> = {
  [Name in Names]: (params: JobParams<Name>, context: JobContext) => Promise<JobResult<Name>>;
};
