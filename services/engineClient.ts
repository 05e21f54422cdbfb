import { AppError } from '@/domain/errors';
import type { JobName, JobParams, JobResult } from '@/engine/protocol';
import { type HostMessage, MIN_CHROME_VERSION, type PageMessage } from '@/engine/protocol/messages';

import type { EngineRunOptions, EngineService } from './engine';
import { EngineJob, type EngineOutputFiles } from './engineClientJob';
import type { EngineHostHandle } from './engineHost';

/** The longest gap between two messages of a job. One large page can block a slow phone. */
export const INACTIVITY_TIMEOUT_MS = 90_000;
export const CANCEL_TIMEOUT_MS = 5000;
/** WebAssembly memory never shrinks, so an idle page is unmounted. */
export const IDLE_TIMEOUT_MS = 60_000;
const TICK_MS = 1000;

export interface EngineClient extends EngineService {
  /** Calls `listener` whenever `getHostKey` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** The React key of the host view; null while the view must not be mounted. */
  getHostKey(): number | null;
  attachHost(handle: EngineHostHandle | null): void;
  handleMessage(message: string): void;
  handleCrash(): void;
}

type PageState = 'unmounted' | 'mounting' | 'loading' | 'idle' | 'busy';

export function createEngineClient(files: EngineOutputFiles): EngineClient {
  const listeners = new Set<() => void>();
  const queue: EngineJob[] = [];
  /** The job that the page runs, or will run once it has loaded. */
  let activeJob: EngineJob | undefined;
  let pageState: PageState = 'unmounted';
  let mountCount = 0;
  let host: EngineHostHandle | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function sendMessage(message: HostMessage) {
    host?.postMessage(JSON.stringify(message));
  }

  /** Counts ticks: Android pauses timers in the background, then fires the overdue ones at once. */
  function restartTimer(timeoutMs: number, onTimeout: () => void) {
    clearInterval(timer);
    let remainingMs = timeoutMs;
    timer = setInterval(() => {
      remainingMs -= TICK_MS;
      if (remainingMs <= 0) onTimeout();
    }, TICK_MS);
  }

  function restartInactivityTimer() {
    restartTimer(INACTIVITY_TIMEOUT_MS, () =>
      failPage(new AppError('engineTimeout', `no message for ${INACTIVITY_TIMEOUT_MS} ms`)),
    );
  }

  function mountPage() {
    pageState = 'mounting';
    mountCount++;
    listeners.forEach((listener) => listener());
    restartInactivityTimer();
  }

  function unmountPage() {
    clearInterval(timer);
    pageState = 'unmounted';
    listeners.forEach((listener) => listener());
  }

  /** Fails the active job. The next job gets a new page. */
  function failPage(error: AppError) {
    void activeJob?.reject(error);
    activeJob = undefined;
    unmountPage();
    advanceQueue();
  }

  function advanceQueue() {
    while (pageState !== 'busy' && (!activeJob || activeJob.isSettled)) {
      activeJob = queue.shift();
      if (!activeJob) break;
    }
    if (!activeJob) {
      if (pageState === 'idle') restartTimer(IDLE_TIMEOUT_MS, unmountPage);
    } else if (pageState === 'unmounted') {
      mountPage();
    } else if (pageState === 'idle' && host) {
      pageState = 'busy';
      restartInactivityTimer();
      sendMessage({ type: 'run', name: activeJob.name, params: activeJob.params });
    }
  }

  /** Rejects `job` at once. If the page is running it, the queue waits for the page's answer. */
  function abortJob(job: EngineJob, error: unknown) {
    if (job.isSettled) return;
    void job.reject(error);
    if (job !== activeJob || pageState !== 'busy') return advanceQueue();
    restartTimer(CANCEL_TIMEOUT_MS, () =>
      failPage(new AppError('engineTimeout', `no answer to cancel in ${CANCEL_TIMEOUT_MS} ms`)),
    );
    sendMessage({ type: 'cancel' });
  }

  function handleLoading(userAgent: string) {
    const chromeVersion = Number(/Chrome\/(\d+)/.exec(userAgent)?.[1]);
    if (chromeVersion < MIN_CHROME_VERSION) {
      const detail = `Chrome ${chromeVersion} is older than ${MIN_CHROME_VERSION}`;
      return failPage(new AppError('webViewOutdated', detail));
    }
    if (pageState === 'busy') return failPage(new AppError('engineCrashed', 'the page reloaded'));
    pageState = 'loading';
  }

  function handleJobMessage(job: EngineJob, message: PageMessage) {
    if (!job.isSettled) restartInactivityTimer();
    switch (message.type) {
      case 'progress':
        if (!job.isSettled) job.options.onProgress?.(message.progress);
        return;
      case 'chunk':
        void job
          .writeChunk(message)
          .catch((error) => abortJob(job, error))
          .then(() => job === activeJob && sendMessage({ type: 'chunkHandled' }));
        return;
      case 'result':
        job.resolve(message.result);
        return setPageIdle();
      case 'error': {
        const error = new AppError(message.code, message.message);
        if (error.code === 'engineCrashed') return failPage(error);
        void job.reject(error);
        return setPageIdle();
      }
    }
  }

  function setPageIdle() {
    pageState = 'idle';
    advanceQueue();
  }

  return {
    run<Name extends JobName>(name: Name, params: JobParams<Name>, options: EngineRunOptions = {}) {
      const { signal } = options;
      const job = new EngineJob(name, params, options, files);
      const cancelJob = () => abortJob(job, new AppError('cancelled', `${name} was cancelled`));
      if (signal?.aborted) {
        cancelJob();
      } else {
        signal?.addEventListener('abort', cancelJob);
        queue.push(job);
        advanceQueue();
      }
      const promise = job.promise as Promise<JobResult<Name>>;
      return promise.finally(() => signal?.removeEventListener('abort', cancelJob));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getHostKey: () => (pageState === 'unmounted' ? null : mountCount),

    attachHost(handle) {
      host = handle;
      advanceQueue();
    },

    // A message that does not match `pageState` comes from a page that is being unmounted.
    handleMessage(json) {
      const message: PageMessage = JSON.parse(json);
      if (message.type === 'loading' && pageState !== 'unmounted') {
        handleLoading(message.userAgent);
      } else if (message.type === 'ready' && pageState === 'loading') {
        setPageIdle();
      } else if (message.type === 'error' && pageState === 'loading') {
        failPage(new AppError('engineCrashed', message.message));
      } else if (activeJob && pageState === 'busy') {
        handleJobMessage(activeJob, message);
      }
    },

    handleCrash: () => failPage(new AppError('engineCrashed', 'the engine page ended')),
  };
}
