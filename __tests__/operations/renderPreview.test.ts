import { PDFDocument } from 'pdf-lib';

import { importSource } from '@/operations/importSource';
import { renderPreview } from '@/operations/renderPreview';

import { createPhotoJpeg, readImageMetadata } from '../support/imageFixtures';
import { setUpTestContext } from '../support/setUpTestContext';

const getContext = setUpTestContext();

async function readPreview(bytes: Uint8Array, pageIndex: number) {
  const context = getContext();
  const source = await importSource(await context.services.createPickedFile(bytes), context);
  const { uri } = await renderPreview(source, { pageIndex, maxSidePx: 200 }, context);
  return readImageMetadata(await context.services.files.readBytes(uri));
}

test('renderPreview writes a bounded, upright JPEG of a photo', async () => {
  const jpeg = await createPhotoJpeg({ width: 400, height: 300, orientation: 6 });
  expect(await readPreview(jpeg, 0)).toMatchObject({ format: 'jpeg', width: 150, height: 200 });
});

test('renderPreview renders the PDF page at pageIndex', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage([300, 600]);
  pdf.addPage([600, 300]);
  expect(await readPreview(await pdf.save(), 1)).toMatchObject({ width: 200, height: 100 });
});
