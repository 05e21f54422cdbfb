import { PDF_MIME, type PdfSource, type ResultFile } from '@/domain/files';
import type { Rect, Size } from '@/domain/geometry';
import type { PageNumberOptions } from '@/domain/pageNumbers';
import { getWatermarkRect, type WatermarkStyle } from '@/domain/stampPlacement';
import type { JobParams } from '@/engine/protocol';

import { createJobUri, type OperationContext } from '../context';
import { buildResultName, getPdfInput, listLossNotices } from './results';

type EditJobName = 'stampImages' | 'stampPageNumbers' | 'lockPdf' | 'unlockPdf';

export interface SignOptions {
  /** A PNG with a transparent background. */
  imageUri: string;
  /** Each `rect` is in points of the displayed page, as `PdfSource.pageSizes` is. */
  placements: { pageIndex: number; rect: Rect }[];
}

export interface WatermarkOptions extends WatermarkStyle {
  /** The text as a PNG with a transparent background, and its size in pixels. */
  image: Size & { uri: string };
}

export function signPdf(
  source: PdfSource,
  { imageUri, placements }: SignOptions,
  context: OperationContext,
): Promise<ResultFile> {
  const stamps = placements.map(({ pageIndex, rect }) => ({
    imageUri,
    pageIndex,
    rect,
    angleDegrees: 0,
    opacity: 1,
  }));
  return runEditJob('stampImages', { stamps }, { source, nameSuffix: 'signed' }, context);
}

export function addWatermark(
  source: PdfSource,
  { image, ...style }: WatermarkOptions,
  context: OperationContext,
): Promise<ResultFile> {
  const stamps = source.pageSizes.map((pageSize, pageIndex) => ({
    imageUri: image.uri,
    pageIndex,
    rect: getWatermarkRect(pageSize, image, style),
    angleDegrees: style.angleDegrees,
    opacity: style.opacity,
  }));
  return runEditJob('stampImages', { stamps }, { source, nameSuffix: 'watermarked' }, context);
}

export function addPageNumbers(
  source: PdfSource,
  options: PageNumberOptions,
  context: OperationContext,
): Promise<ResultFile> {
  return runEditJob('stampPageNumbers', { options }, { source, nameSuffix: 'numbered' }, context);
}

/** `password` must have passed `validateNewPassword`. It replaces any that the source has. */
export async function lockPdf(
  source: PdfSource,
  password: string,
  context: OperationContext,
): Promise<ResultFile> {
  const file = await runEditJob('lockPdf', { password }, { source, nameSuffix: 'locked' }, context);
  const notices = file.notices.filter((notice) => notice !== 'passwordRemoved');
  return { ...file, password, notices };
}

/** Uses `source.password`. It also lifts the restrictions of a PDF with only an owner password. */
export function unlockPdf(source: PdfSource, context: OperationContext): Promise<ResultFile> {
  return runEditJob('unlockPdf', {}, { source, nameSuffix: 'unlocked' }, context);
}

async function runEditJob<Name extends EditJobName>(
  jobName: Name,
  options: Omit<JobParams<Name>, 'input' | 'outputUri'>,
  { source, nameSuffix }: { source: PdfSource; nameSuffix: string },
  context: OperationContext,
): Promise<ResultFile> {
  const { services, signal, onProgress } = context;
  const uri = createJobUri(context, 'pdf');
  const params = { ...options, input: getPdfInput(source), outputUri: uri } as JobParams<Name>;
  const { sizeBytes } = await services.engine.run(jobName, params, { signal, onProgress });
  return {
    uri,
    name: buildResultName(source, nameSuffix),
    mime: PDF_MIME,
    sizeBytes,
    pageCount: source.pageSizes.length,
    notices: listLossNotices([source]),
  };
}
