import type { ProgressListener } from '@/domain/progress';
import type { JobName, JobParams, JobResult } from '@/engine/protocol';

export interface EngineRunOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export interface EngineService {
  /** Jobs run one at a time, in call order. Rejects with an AppError. */
  run<Name extends JobName>(
    name: Name,
    params: JobParams<Name>,
    options?: EngineRunOptions,
  ): Promise<JobResult<Name>>;
}
