import { AppError, getErrorCode } from '@/domain/errors';
import type { HostMessage, PageMessage } from '@/engine/protocol/messages';
import type { EngineRunOptions } from '@/services/engine';
import {
  CANCEL_TIMEOUT_MS,
  createEngineClient,
  IDLE_TIMEOUT_MS,
  INACTIVITY_TIMEOUT_MS,
} from '@/services/engineClient';

const RESULT = { pageSizes: [], isSigned: false, isEncrypted: false };
const CHUNK = { type: 'chunk', uri: 'file:///out', base64: 'AAAA', append: false } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpClient() {
  const files = { writeBase64: jest.fn(async () => {}), remove: jest.fn(async () => {}) };
  const client = createEngineClient(files);
  const sent: HostMessage[] = [];
  client.attachHost({ postMessage: (json) => sent.push(JSON.parse(json)) });

  async function receive(message: PageMessage) {
    client.handleMessage(JSON.stringify(message));
    await jest.advanceTimersByTimeAsync(0);
  }
  async function loadPage(chromeVersion = 97) {
    await receive({ type: 'loading', userAgent: `Version/4.0 Chrome/${chromeVersion}.0.1 Mobile` });
    await receive({ type: 'ready' });
  }
  /** Resolves to the job's result, or to its error code. */
  const startJob = (uri = 'first', options?: EngineRunOptions) =>
    client.run('inspectPdf', { input: { uri } }, options).catch(getErrorCode);

  return { client, files, sent, receive, loadPage, startJob };
}

const createRunMessage = (uri: string) => ({
  type: 'run',
  name: 'inspectPdf',
  params: { input: { uri } },
});

test('engineClient asks for a host on first use only', () => {
  const { client, startJob } = setUpClient();
  const listener = jest.fn();
  client.subscribe(listener);
  expect(client.getHostKey()).toBeNull();
  startJob();
  expect(client.getHostKey()).not.toBeNull();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('engineClient sends a job only after the page is ready', async () => {
  const { sent, loadPage, startJob } = setUpClient();
  startJob();
  expect(sent).toEqual([]);
  await loadPage();
  expect(sent).toEqual([createRunMessage('first')]);
});

test('engineClient runs jobs one at a time, in call order', async () => {
  const { sent, receive, loadPage, startJob } = setUpClient();
  const first = startJob('first');
  startJob('second');
  await loadPage();
  expect(sent).toHaveLength(1);
  await receive({ type: 'result', result: RESULT });
  expect(await first).toEqual(RESULT);
  expect(sent[1]).toEqual(createRunMessage('second'));
});

test('engineClient rejects with the error code of the page', async () => {
  const { receive, loadPage, startJob } = setUpClient();
  const job = startJob();
  await loadPage();
  await receive({ type: 'error', code: 'passwordRequired', message: '' });
  expect(await job).toBe('passwordRequired');
});

test('engineClient forwards progress', async () => {
  const { receive, loadPage, startJob } = setUpClient();
  const onProgress = jest.fn();
  startJob('first', { onProgress });
  await loadPage();
  await receive({ type: 'progress', progress: { stage: 'reading', fraction: 0.5 } });
  expect(onProgress).toHaveBeenCalledWith({ stage: 'reading', fraction: 0.5 });
});

test('engineClient acknowledges a chunk only after it is written', async () => {
  const { files, sent, receive, loadPage, startJob } = setUpClient();
  files.writeBase64.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  startJob();
  await loadPage();
  await receive(CHUNK);
  expect(files.writeBase64).toHaveBeenCalledWith(CHUNK.uri, CHUNK.base64, { append: false });
  expect(sent).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(100);
  expect(sent[1]).toEqual({ type: 'chunkHandled' });
});

test('engineClient stops the job and removes its output when storage is full', async () => {
  const { files, sent, receive, loadPage, startJob } = setUpClient();
  files.writeBase64.mockRejectedValue(new AppError('storageFull', 'ENOSPC'));
  const job = startJob();
  await loadPage();
  await receive(CHUNK);
  expect(await job).toBe('storageFull');
  expect(files.remove).toHaveBeenCalledWith(CHUNK.uri);
  expect(sent.slice(1)).toEqual([{ type: 'cancel' }, { type: 'chunkHandled' }]);
});

test('engineClient never sends a job that was cancelled in the queue', async () => {
  const { sent, receive, loadPage, startJob } = setUpClient();
  const controller = new AbortController();
  startJob('first');
  const second = startJob('second', { signal: controller.signal });
  await loadPage();
  controller.abort();
  expect(await second).toBe('cancelled');
  await receive({ type: 'result', result: RESULT });
  expect(sent).toEqual([createRunMessage('first')]);
});

describe('after the running job is cancelled', () => {
  async function cancelRunningJob() {
    const harness = setUpClient();
    const controller = new AbortController();
    const job = harness.startJob('first', { signal: controller.signal });
    harness.startJob('second');
    await harness.loadPage();
    controller.abort();
    return { ...harness, outcome: await job };
  }

  test('engineClient rejects it without waiting for the page', async () => {
    expect((await cancelRunningJob()).outcome).toBe('cancelled');
  });

  test('engineClient sends the next job once the page has answered', async () => {
    const { sent, receive } = await cancelRunningJob();
    expect(sent.at(-1)).toEqual({ type: 'cancel' });
    await receive({ type: 'error', code: 'cancelled', message: '' });
    expect(sent.at(-1)).toEqual(createRunMessage('second'));
  });

  test('engineClient discards its late chunks', async () => {
    const { files, receive } = await cancelRunningJob();
    await receive(CHUNK);
    expect(files.writeBase64).not.toHaveBeenCalled();
  });

  test('engineClient remounts a page that does not answer', async () => {
    const { client } = await cancelRunningJob();
    const hostKey = client.getHostKey();
    await jest.advanceTimersByTimeAsync(CANCEL_TIMEOUT_MS);
    expect([null, hostKey]).not.toContain(client.getHostKey());
  });
});

test('engineClient times out a page that never loads', async () => {
  const job = setUpClient().startJob();
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS);
  expect(await job).toBe('engineTimeout');
});

test('engineClient counts the timeout from the last message', async () => {
  const { client, receive, loadPage, startJob } = setUpClient();
  const job = startJob();
  await loadPage();
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS - 1);
  await receive({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS - 1);
  expect(client.getHostKey()).not.toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(await job).toBe('engineTimeout');
});

test('engineClient fails one job after a crash, and runs the next on a new page', async () => {
  const { client, receive, loadPage, startJob } = setUpClient();
  const jobs = [startJob('first'), startJob('second')];
  await loadPage();
  client.handleCrash();
  await receive({ type: 'error', code: 'unexpected', message: 'from the old page' });
  await loadPage();
  await receive({ type: 'result', result: RESULT });
  expect(await Promise.all(jobs)).toEqual(['engineCrashed', RESULT]);
});

test('engineClient unmounts the page after a WebAssembly trap', async () => {
  const { client, receive, loadPage, startJob } = setUpClient();
  startJob();
  await loadPage();
  await receive({ type: 'error', code: 'engineCrashed', message: 'unreachable' });
  expect(client.getHostKey()).toBeNull();
});

test('engineClient rejects with webViewOutdated before Chrome 97', async () => {
  const { loadPage, startJob } = setUpClient();
  const job = startJob();
  await loadPage(96);
  expect(await job).toBe('webViewOutdated');
});

test('engineClient unmounts an idle page', async () => {
  const { client, receive, loadPage, startJob } = setUpClient();
  startJob();
  await loadPage();
  await receive({ type: 'result', result: RESULT });
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(client.getHostKey()).toBeNull();
});
