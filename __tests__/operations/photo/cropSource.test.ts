import { PDFDocument, rgb } from 'pdf-lib';

import { createPhotoJpeg, readPixel } from '@/__tests__/support/imageFixtures';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import type { Crop } from '@/domain/crop';
import { importSource } from '@/operations/importSource';
import { cropSource } from '@/operations/photo/cropSource';

const getContext = setUpTestContext();

const TOP_RIGHT_RECT = { x: 0.75, y: 0, width: 0.25, height: 0.25 };

async function cropBytes(input: Uint8Array, crop: Crop, pageIndex?: number) {
  const context = getContext();
  const source = await importSource(await context.services.createPickedFile(input), context);
  const result = await cropSource({ source, pageIndex, crop }, context);
  const bytes = await context.services.files.readBytes(result.uri);
  const [red, green] = await readPixel(bytes, result.width >> 1, result.height >> 1);
  return { ...result, isRed: red > 240 && green < 15 };
}

test('cropSource crops the rotated image at its own resolution', async () => {
  const result = await cropBytes(await createPhotoJpeg(), { rotation: 90, rect: TOP_RIGHT_RECT });

  expect(result).toMatchObject({ width: 225, height: 300, isRed: true });
});

test('cropSource crops the chosen page of a PDF', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage([144, 144]);
  const redBlock = { x: 108, y: 108, width: 36, height: 36, color: rgb(1, 0, 0) };
  pdf.addPage([144, 144]).drawRectangle(redBlock);
  const result = await cropBytes(await pdf.save(), { rotation: 0, rect: TOP_RIGHT_RECT }, 1);

  expect(result).toMatchObject({ width: 300, height: 300, isRed: true });
});
