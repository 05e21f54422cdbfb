import { APPLICATION_ID } from '@/adapters/applicationId';
import { createFileService } from '@/adapters/files';
import { createIntakeService } from '@/adapters/intake';
import { createPickedCopies } from '@/adapters/pickedCopies';
import appConfig from '@/app.json';
import type { IncomingShare } from '@/services/sharing';

import { flushPromises } from './support/android';
import {
  addContent,
  addFile,
  device,
  DOCUMENT_PATH,
  listCachePaths,
  resetDevice,
} from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));

interface Payload {
  value: string;
  shareType: 'file' | 'image' | 'text' | 'url';
}
type UrlListener = (event: { url: string }) => void;

// The state of SharingSingleton.kt and ExpoLinkingModule.kt.
const mockIntent = {
  payloads: [] as Payload[],
  url: null as string | null,
  listeners: new Set<UrlListener>(),
};

// getResolvedSharedPayloadsAsync, which can make an HTTP request, is deliberately absent.
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockIntent.payloads,
  clearSharedPayloads: () => (mockIntent.payloads = []),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockIntent.url,
  clearInitialURL: () => (mockIntent.url = null),
  addEventListener: (_type: string, listener: UrlListener) => {
    mockIntent.listeners.add(listener);
    return { remove: () => mockIntent.listeners.delete(listener) };
  },
}));

const files = createFileService();
const intake = createIntakeService(files, createPickedCopies(files));

const createPayload = (name: string): Payload => ({
  value: addContent(name, 'data'),
  shareType: 'file',
});

async function startApp(): Promise<IncomingShare[]> {
  const shares: IncomingShare[] = [];
  intake.subscribe(async (share) => shares.push(await share));
  await flushPromises();
  return shares;
}

async function emitUrl(url: string) {
  mockIntent.listeners.forEach((listener) => listener({ url }));
  await flushPromises();
}

function sendPayloads(...payloads: Payload[]) {
  mockIntent.payloads = payloads;
  return emitUrl('formnaap://expo-sharing');
}

beforeEach(() => {
  resetDevice();
  Object.assign(mockIntent, { payloads: [], url: null, listeners: new Set() });
});

test('APPLICATION_ID is the package of app.json', () => {
  expect(APPLICATION_ID).toBe(appConfig.expo.android.package);
});

test('subscribe reports nothing on a start from the launcher', async () => {
  expect(await startApp()).toEqual([]);
});

test('subscribe reports the SEND_MULTIPLE that launched the app', async () => {
  mockIntent.payloads = [createPayload('आधार.pdf'), createPayload('b #2.jpg')];
  expect(await startApp()).toMatchObject([{ files: [{ name: 'आधार.pdf' }, { name: 'b #2.jpg' }] }]);
});

test('subscribe reports the VIEW that launched the app', async () => {
  mockIntent.url = addContent('a.pdf', 'data');
  expect(await startApp()).toMatchObject([{ files: [{ name: 'a.pdf' }] }]);
});

test('subscribe does not repeat the launch intent for a later subscriber', async () => {
  mockIntent.url = addContent('a.pdf', 'data');
  await startApp();
  expect(await startApp()).toEqual([]);
});

test('subscribe ignores a launch intent whose read grant has ended', async () => {
  mockIntent.url = 'content://com.example.documents/document/expired';
  expect(await startApp()).toEqual([]);
});

test('subscribe reports each later SEND', async () => {
  const shares = await startApp();
  await sendPayloads(createPayload('a.pdf'));
  await sendPayloads(createPayload('b.pdf'));
  expect(shares).toMatchObject([{ files: [{ name: 'a.pdf' }] }, { files: [{ name: 'b.pdf' }] }]);
});

test('subscribe reports a later VIEW', async () => {
  const shares = await startApp();
  await emitUrl(addContent('a.pdf', 'data'));
  expect(shares).toMatchObject([{ files: [{ name: 'a.pdf' }] }]);
});

test('subscribe reports a shared link as no files', async () => {
  const shares = await startApp();
  await sendPayloads({ value: 'https://example.com/a.pdf', shareType: 'url' });
  expect(shares).toEqual([{ files: [] }]);
});

test('subscribe ignores the caption of a shared file', async () => {
  const shares = await startApp();
  await sendPayloads({ value: 'My form', shareType: 'text' }, createPayload('a.pdf'));
  expect(shares).toMatchObject([{ files: [{ name: 'a.pdf' }] }]);
});

test.each([
  `file://${DOCUMENT_PATH}/library/1.pdf`,
  `content://${APPLICATION_ID}.SharingFileProvider/expo_files/library/1.pdf`,
  `content://0@${APPLICATION_ID}.SharingFileProvider/expo_files/library/1.pdf`,
  'content://com%2Eformnaap.app.SharingFileProvider/expo_files/library/1.pdf',
])('subscribe refuses the private file %s', async (uri) => {
  addFile(`${DOCUMENT_PATH}/library/1.pdf`, 'private');
  device.files.set(uri, { bytes: Buffer.from('private') });
  const shares = await startApp();
  await sendPayloads({ value: uri, shareType: 'file' });
  expect(shares).toMatchObject([{ error: { code: 'missingFile' } }]);
  expect(listCachePaths()).toEqual([]);
});

test('subscribe reports nothing after unsubscribing', async () => {
  const listener = jest.fn();
  intake.subscribe(listener)();
  await sendPayloads(createPayload('a.pdf'));
  expect(listener).not.toHaveBeenCalled();
});
