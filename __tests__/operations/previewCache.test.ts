import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { importSource } from '@/operations/importSource';
import { acquirePreview } from '@/operations/previewCache';

const getContext = setUpTestContext();

async function createRequest() {
  const context = getContext();
  const picked = await context.services.createPickedFile(await createPhotoJpeg());
  return { file: await importSource(picked, context), pageIndex: 0, maxSidePx: 200 };
}

test('acquirePreview reuses a render that was released in the same task', async () => {
  const request = await createRequest();
  const first = acquirePreview(request, getContext().services);
  const firstImage = await first.preview;
  first.release();
  expect(await acquirePreview(request, getContext().services).preview).toBe(firstImage);
});

test('acquirePreview renders again after the last release', async () => {
  const request = await createRequest();
  const first = acquirePreview(request, getContext().services);
  const firstImage = await first.preview;
  first.release();
  await Promise.resolve();
  const secondImage = await acquirePreview(request, getContext().services).preview;
  expect(secondImage.uri).not.toBe(firstImage.uri);
});
