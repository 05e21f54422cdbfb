import { shareFiles } from '@/operations/shareFiles';

import { createPhotoResult } from '../support/libraryFixtures';
import { setUpTestContext } from '../support/setUpTestContext';

const getContext = setUpTestContext();

test('shareFiles sends copies under unique display names', async () => {
  const { services } = getContext();
  const result = await createPhotoResult(getContext(), 'फ़ोटो #1.jpg');
  await shareFiles([result, result], 'sheet', services);
  const names = services.sharing.sharedFiles[0].map(({ uri }) =>
    decodeURIComponent(uri).split('/').pop(),
  );
  expect(names).toEqual(['फ़ोटो #1.jpg', 'फ़ोटो #1 (2).jpg']);
});

test('shareFiles sends a copy that outlives its source to WhatsApp', async () => {
  const { files, sharing } = getContext().services;
  const result = await createPhotoResult(getContext(), 'photo.jpg');
  await shareFiles([result], 'whatsApp', getContext().services);
  await files.remove(result.uri);
  expect(await files.getSize(sharing.whatsAppFiles[0][0].uri)).toBe(result.sizeBytes);
});
