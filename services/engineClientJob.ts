import type { JobName, JobParams, JobResult } from '@/engine/protocol';
import type { PageMessage } from '@/engine/protocol/messages';

import type { EngineRunOptions } from './engine';
import type { FileService } from './files';

export type EngineOutputFiles = Pick<FileService, 'writeBase64' | 'remove'>;

type Chunk = Extract<PageMessage, { type: 'chunk' }>;

/** One call of `run`: its promise, and the files that it has written so far. */
export class EngineJob {
  readonly promise: Promise<JobResult<JobName>>;
  isSettled = false;

  private resolvePromise!: (result: JobResult<JobName>) => void;
  private rejectPromise!: (error: unknown) => void;
  private readonly outputUris = new Set<string>();
  private pendingWrite: Promise<unknown> = Promise.resolve();

  constructor(
    readonly name: JobName,
    readonly params: JobParams<JobName>,
    readonly options: EngineRunOptions,
    private readonly files: EngineOutputFiles,
  ) {
    this.promise = new Promise((resolve, reject) => {
      this.resolvePromise = resolve;
      this.rejectPromise = reject;
    });
  }

  /** A settled job discards the chunk. */
  async writeChunk({ uri, base64, append }: Chunk): Promise<void> {
    if (this.isSettled) return;
    this.outputUris.add(uri);
    this.pendingWrite = this.files.writeBase64(uri, base64, { append });
    await this.pendingWrite;
  }

  resolve(result: JobResult<JobName>): void {
    if (this.isSettled) return;
    this.isSettled = true;
    this.resolvePromise(result);
  }

  /** Removes every file that the job wrote, then rejects. */
  async reject(error: unknown): Promise<void> {
    if (this.isSettled) return;
    this.isSettled = true;
    await Promise.allSettled([this.pendingWrite]);
    await Promise.allSettled([...this.outputUris].map((uri) => this.files.remove(uri)));
    this.rejectPromise(error);
  }
}
