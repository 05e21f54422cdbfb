import type { CompressGoal } from '@/domain/compressGoal';
import { buildSizedFileName } from '@/domain/fileNames';
import { PDF_MIME, type PdfSource, type ResultFile, type Source } from '@/domain/files';

import { createJobUri, type OperationContext } from './context';
import { compressImage } from './image/compressImage';

/** Resolves to a result that fits `goal`, or to the smallest readable one. */
export async function compressSource(
  source: Source,
  goal: CompressGoal,
  context: OperationContext,
): Promise<ResultFile> {
  const file =
    source.kind === 'pdf'
      ? await compressPdf(source, goal, context)
      : await compressImage(source, goal, context);
  return { ...file, name: buildSizedFileName(source.name, file.sizeBytes, file.mime) };
}

async function compressPdf(
  { uri, password, pageSizes }: PdfSource,
  goal: CompressGoal,
  context: OperationContext,
): Promise<Omit<ResultFile, 'name'>> {
  const { services, signal, onProgress } = context;
  const outputUri = createJobUri(context, 'pdf');
  const result = await services.engine.run(
    'compressPdf',
    { input: { uri, password }, goal, outputUri },
    { signal, onProgress },
  );
  // The engine copies a PDF that already fits without reading its pages.
  if (result.notices.includes('unchanged')) {
    const params = { input: { uri, password }, pageIndexes: [...pageSizes.keys()] };
    await services.engine.run('verifyPages', params, { signal });
  }
  return { ...result, uri: outputUri, mime: PDF_MIME };
}
