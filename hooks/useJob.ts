import { useEffect, useRef, useState } from 'react';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { JobProgress } from '@/domain/progress';
import type { OperationContext } from '@/operations/context';

import { useServices } from './useServices';

export type JobState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: JobProgress }
  | { status: 'done'; result: Result }
  | { status: 'failed'; errorCode: ErrorCode };

export type Operation<Result> = (context: OperationContext) => Promise<Result>;

export interface Job<Result> {
  state: JobState<Result>;
  /** Resolves to undefined after a failure or a cancel, and when a run is already in progress. */
  run(operation: Operation<Result>): Promise<Result | undefined>;
  /** Cancels any run in progress and returns to `idle`. */
  reset(): void;
}

/** One cancellable operation at a time. Unmounting cancels it. */
export function useJob<Result>(jobDirectory: string): Job<Result> {
  const services = useServices();
  const [state, setState] = useState<JobState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(operation: Operation<Result>) {
    if (controllerRef.current) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    const updateState = (nextState: JobState<Result>) => {
      if (controllerRef.current === controller) setState(nextState);
    };
    const onProgress = (progress: JobProgress) => updateState({ status: 'running', progress });

    onProgress({ stage: 'reading', fraction: 0 });
    try {
      const result = await operation({ services, jobDirectory, signal, onProgress });
      updateState({ status: 'done', result });
      return signal.aborted ? undefined : result;
    } catch (error) {
      const errorCode = getErrorCode(error);
      updateState(errorCode === 'cancelled' ? { status: 'idle' } : { status: 'failed', errorCode });
      return undefined;
    } finally {
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }

  function reset() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  return { state, run, reset };
}
