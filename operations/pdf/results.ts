import { buildFileName, splitFileName } from '@/domain/fileNames';
import { PDF_MIME } from '@/domain/files';
import type { OutputMime, PdfSource, ResultNotice, Source } from '@/domain/files';
import type { PdfInput } from '@/engine/protocol/documentJobs';

export function getPdfInput({ uri, password }: PdfSource): PdfInput {
  return { uri, password };
}

/** Returns a name such as Marksheet_signed.pdf. */
export function buildResultName(source: Source, suffix: string, mime: OutputMime = PDF_MIME) {
  return buildFileName(`${splitFileName(source.name).stem}_${suffix}`, mime);
}

/** What a result made from `sources` no longer has. */
export function listLossNotices(sources: Source[]): ResultNotice[] {
  const pdfs = sources.filter((source) => source.kind === 'pdf');
  const notices: ResultNotice[] = [];
  if (pdfs.some(({ password }) => password)) notices.push('passwordRemoved');
  if (pdfs.some(({ isSigned }) => isSigned)) notices.push('signatureRemoved');
  return notices;
}
