import { AppError, getErrorCode } from '@/domain/errors';

import type { JobContext } from '../jobContext';
import type { HostMessage, PageMessage } from '../protocol/messages';
import { runJob } from '../runJob';
import { encodeBase64, encodeCanvasJpeg, readUri, waitForNextTask } from './browserIo';

/** 512 KB as base64. */
const CHUNK_BYTES = 384 * 1024;
const HEARTBEAT_INTERVAL_MS = 1000;

export function createErrorMessage(error: unknown): PageMessage {
  // A WebAssembly trap leaves the heap in an unknown state, so the app must reload the page.
  const code = error instanceof WebAssembly.RuntimeError ? 'engineCrashed' : getErrorCode(error);
  return { type: 'error', code, message: String(error) };
}

/** Returns the function that handles each message from the app. */
export function createJobServer(send: (message: PageMessage) => void) {
  let isCancelled = false;
  let lastHeartbeatMs = 0;
  let onChunkHandled: (() => void) | undefined;

  function throwIfCancelled() {
    if (isCancelled) throw new AppError('cancelled', 'the app cancelled the job');
  }

  const context: JobContext = {
    readFile: readUri,
    encodeFastJpeg: encodeCanvasJpeg,
    async writeFile(uri, bytes) {
      let offset = 0;
      do {
        const base64 = await encodeBase64(bytes.subarray(offset, offset + CHUNK_BYTES));
        await new Promise<void>((resolve) => {
          onChunkHandled = resolve;
          send({ type: 'chunk', uri, base64, append: offset > 0 });
        });
        throwIfCancelled();
        offset += CHUNK_BYTES;
      } while (offset < bytes.length);
    },
    reportProgress: (progress) => send({ type: 'progress', progress }),
    async yieldControl() {
      if (performance.now() - lastHeartbeatMs >= HEARTBEAT_INTERVAL_MS) {
        lastHeartbeatMs = performance.now();
        send({ type: 'heartbeat' });
      }
      await waitForNextTask();
      throwIfCancelled();
    },
  };

  return async function handleMessage(message: HostMessage): Promise<void> {
    switch (message.type) {
      case 'cancel':
        isCancelled = true;
        return;
      case 'chunkHandled':
        return onChunkHandled?.();
      case 'run':
        isCancelled = false;
        try {
          send({ type: 'result', result: await runJob(message.name, message.params, context) });
        } catch (error) {
          send(createErrorMessage(error));
        }
    }
  };
}
