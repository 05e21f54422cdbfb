import assert from 'node:assert/strict';

import sharp from 'sharp';

import type { Rect, Size } from '@/domain/geometry';
import { getPageNumberLayout } from '@/domain/pageNumbers';
import { getInitialSignatureRect, getWatermarkRect } from '@/domain/stampPlacement';
import { addPageNumbers, addWatermark, signPdf } from '@/operations/pdf/editTools';

import { readStructure, readText, type PdfFile } from '../pdfReaders';
import { createToolCheck, RENDER_SIDE_PX, renderPage } from '../pdfToolCheck';

const IMAGE_SIZE = { width: 300, height: 100 };
const CHECKED_PAGE_COUNT = 4;
const TOLERANCE_PX = 3;
const MIN_CHANNEL_CHANGE = 8;

type Edges = [left: number, top: number, right: number, bottom: number];

/** The pixel bounds of what differs between one page of two files; undefined if nothing does. */
async function findChange(files: PdfFile[], pageIndex: number): Promise<Edges | undefined> {
  const [before, after] = await Promise.all(
    files.map((file) =>
      renderPage(file, pageIndex, ['-hide-annotations'])
        .raw()
        .toBuffer({ resolveWithObject: true }),
    ),
  );
  const { width, channels } = before.info;
  let edges: Edges | undefined;
  before.data.forEach((value, offset) => {
    if (Math.abs(value - after.data[offset]) < MIN_CHANNEL_CHANGE) return;
    const pixelIndex = Math.floor(offset / channels);
    const [x, y] = [pixelIndex % width, Math.floor(pixelIndex / width)];
    const [left, top, right] = edges ?? [x, y, x];
    edges = [Math.min(left, x), top, Math.max(right, x + 1), y + 1];
  });
  return edges;
}

function toPixelEdges({ x, y, width, height }: Rect, pageSize: Size): Edges {
  const scale = RENDER_SIDE_PX / Math.max(pageSize.width, pageSize.height);
  return [x * scale, y * scale, (x + width) * scale, (y + height) * scale];
}

function assertEdges(label: string, actual: number[] | undefined, expected: number[]): void {
  const isClose = actual?.every((edge, index) => Math.abs(edge - expected[index]) <= TOLERANCE_PX);
  assert.ok(isClose, `${label} is at ${actual}: expected ${expected.map(Math.round)}`);
}

export default createToolCheck(['pdf', 'scans'], async ({ file, source, context, keepResult }) => {
  const png = sharp({ create: { ...IMAGE_SIZE, channels: 4, background: 'magenta' } }).png();
  const { uri } = await context.services.createPickedFile(await png.toBuffer());
  const pageSizes = source.pageSizes.slice(0, CHECKED_PAGE_COUNT);
  const placements = pageSizes.map((size, pageIndex) => ({
    pageIndex,
    rect: getInitialSignatureRect(size, IMAGE_SIZE),
  }));
  const style = { scale: 0.8, opacity: 0.5, angleDegrees: 0 };
  const numbering = { position: 'topRight', format: 'pageOfTotal', firstNumber: 7001 } as const;
  const [signed, watermarked, numbered] = [
    await signPdf(source, { imageUri: uri, placements }, context),
    await addWatermark(source, { image: { uri, ...IMAGE_SIZE }, ...style }, context),
    await addPageNumbers(source, numbering, context),
  ].map(keepResult);

  for (const [pageIndex, size] of pageSizes.entries()) {
    const signature = toPixelEdges(placements[pageIndex].rect, size);
    assertEdges('signature', await findChange([file, signed], pageIndex), signature);
    const watermark = toPixelEdges(getWatermarkRect(size, IMAGE_SIZE, style), size);
    assertEdges('watermark', await findChange([file, watermarked], pageIndex), watermark);
    // The left edge of right-aligned text depends on its length.
    const line = toPixelEdges(getPageNumberLayout(size, numbering.position).rect, size);
    assertEdges('number', (await findChange([file, numbered], pageIndex))?.slice(1), line.slice(1));
  }

  assert.ok(readText(watermarked) === readText(file), 'text differs');
  assert.deepEqual(readStructure(numbered), { ...readStructure(file), hasSignature: false });
  return `positions match on ${pageSizes.length} pages`;
});
