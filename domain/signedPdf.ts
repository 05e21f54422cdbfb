import { isWithinLimit, type CompressGoal } from './compressGoal';
import { buildFileName, splitFileName } from './fileNames';
import { PDF_MIME, type PdfSource, type ResultFile, type Source } from './files';

/** Whether `source` is a digitally signed PDF that already meets `goal`, and so needs no rewrite. */
export function isSignedAndFitting(source: Source, goal: CompressGoal): source is PdfSource {
  if (source.kind !== 'pdf' || !source.isSigned || goal.mode !== 'target') return false;
  return isWithinLimit(source.sizeBytes, goal.limit);
}

/** The signed source itself as a result, byte for byte. */
export function createSignedResult(source: PdfSource): ResultFile {
  return {
    uri: source.uri,
    name: buildFileName(splitFileName(source.name).stem, PDF_MIME),
    mime: PDF_MIME,
    sizeBytes: source.sizeBytes,
    pageCount: source.pageSizes.length,
    password: source.password,
    notices: source.password ? ['signatureKept', 'passwordKept'] : ['signatureKept'],
  };
}
