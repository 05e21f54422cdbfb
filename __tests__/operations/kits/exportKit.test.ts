import { readdirSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { attachFiles } from '@/operations/kits/editKit';
import { saveKitFiles, shareKitZip } from '@/operations/kits/exportKit';
import { getRecordUri } from '@/operations/locations';
import { INITIAL_PROFILE } from '@/stores/profiles';

import { createKitWithSlots, readKitStatus, SMALL_PHOTO_RULE } from '../../support/kitFixtures';
import { savePhoto, setUpLibrary } from '../../support/libraryFixtures';

const getContext = setUpLibrary();
const SAVE_OPTIONS = { title: 'Exam', profile: INITIAL_PROFILE, date: new Date(2027, 0, 31, 9, 5) };

const readExports = async () => (await readKitStatus(getContext().services)).exports;
const readExportNames = async () => (await readExports()).map(({ name }) => name);

async function createReadyKit() {
  const record = await savePhoto(getContext(), 'मेरी फ़ोटो.jpg');
  await createKitWithSlots([{ record }]);
  return { record, exports: await readExports() };
}

test('a file that fails its rule is not exported', async () => {
  const record = await savePhoto(getContext(), 'Me.jpg');
  await createKitWithSlots([
    { record, rule: { ...SMALL_PHOTO_RULE, limit: { minKB: 40, maxKB: 50 } } },
  ]);
  expect(await readExportNames()).toEqual([]);
});

test('an attachment gets an ASCII name, and never the name of a slot', async () => {
  const kitId = await createKitWithSlots([{}]);
  for (const name of ['Photo.jpg', 'Fee receipt (2).jpg', 'रसीद.jpg']) {
    await attachFiles(kitId, [(await savePhoto(getContext(), name)).id]);
  }
  expect(await readExportNames()).toEqual(['Photo_2.jpg', 'Fee_receipt_2.jpg', 'File.jpg']);
});

test("saveKitFiles writes to a dated directory in the profile's", async () => {
  const { services } = getContext();
  const { exports } = await createReadyKit();
  const profile = { ...INITIAL_PROFILE, directoryName: 'Asha' };
  await saveKitFiles(exports, { ...SAVE_OPTIONS, title: 'SC/ST: form', profile }, services);
  const directory = path.join(
    services.downloads.directoryPath,
    'Form Naap/Asha/SCST form 2027-01-31 09.05',
  );
  expect(readdirSync(directory)).toEqual(['photo.jpg']);
});

test('saveKitFiles uses a new directory for a second save in the same minute', async () => {
  const { exports } = await createReadyKit();
  await saveKitFiles(exports, SAVE_OPTIONS, getContext().services);
  const directory = await saveKitFiles(exports, SAVE_OPTIONS, getContext().services);
  expect(directory).toEqual(['Form Naap', 'Exam 2027-01-31 09.05 (2)']);
});

test('shareKitZip shares one archive with the exact bytes', async () => {
  const { files, sharing } = getContext().services;
  const { record, exports } = await createReadyKit();
  await shareKitZip(exports, 'Exam', getContext());
  const [[{ uri }]] = sharing.sharedFiles;
  const entries = unzipSync(await files.readBytes(uri));
  expect(uri).toMatch(/\/Exam\.zip$/);
  expect([...entries['photo.jpg']]).toEqual([
    ...(await files.readBytes(getRecordUri(files, record))),
  ]);
});
