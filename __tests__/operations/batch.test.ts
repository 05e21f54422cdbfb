import { MAX_FILE_COUNT } from '@/domain/inputLimits';
import { importBatch } from '@/operations/batch';

import { createTransparentPng } from '../support/imageFixtures';
import { setUpTestContext } from '../support/setUpTestContext';

const getContext = setUpTestContext();

async function importCopies(fileCount: number) {
  const file = await getContext().services.createPickedFile(await createTransparentPng());
  return importBatch(Array(fileCount).fill(file), getContext());
}

test('importBatch accepts 100 files', async () => {
  const entries = await importCopies(MAX_FILE_COUNT);
  expect(entries.filter(({ source }) => source)).toHaveLength(100);
});

test('importBatch rejects 101 files', async () => {
  await expect(importCopies(MAX_FILE_COUNT + 1)).rejects.toMatchObject({ code: 'tooManyFiles' });
});
