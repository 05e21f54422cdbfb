import { FULL_CROP } from '@/domain/crop';
import { buildFileName } from '@/domain/fileNames';
import { JPEG_MIME, type ImageSource, type ResultFile, type Source } from '@/domain/files';
import type { SlotRule } from '@/domain/kit';
import { listSourcePages } from '@/domain/sourcePages';

import { compressSource } from '../compressSource';
import type { OperationContext } from '../context';
import { assemblePages } from '../pdf/assemblePages';
import { listLossNotices } from '../pdf/results';
import { cropSource } from '../photo/cropSource';
import { makePhoto } from '../photo/makePhoto';

/** An image as it is, or the first page of a PDF as an image. */
export async function convertToImage(
  source: Source,
  context: OperationContext,
): Promise<ImageSource> {
  return source.kind === 'image' ? source : cropSource({ source, crop: FULL_CROP }, context);
}

/**
 * Makes a new file that meets `rule`, or the smallest readable one. A picture of another shape is
 * cropped at its centre, so the caller checks `needsCrop` first.
 */
export async function fitToRule(
  source: Source,
  rule: SlotRule,
  context: OperationContext,
): Promise<ResultFile> {
  if (rule.mime === JPEG_MIME) {
    const photo = await makePhoto({ source: await convertToImage(source, context), rule }, context);
    return { ...photo, notices: [...listLossNotices([source]), ...photo.notices] };
  }
  const { limit } = rule;
  const name = buildFileName(rule.fileName, rule.mime);
  return source.kind === 'pdf'
    ? { ...(await compressSource(source, { mode: 'target', limit }, context)), name }
    : assemblePages(listSourcePages(source), { name, limit, imagePageSize: 'fitted' }, context);
}
