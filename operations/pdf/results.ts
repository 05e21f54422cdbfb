import { buildFileName, splitFileName } from '@/domain/fileNames';
import { PDF_MIME } from '@/domain/files';
import type { OutputMime, PdfSource, ResultNotice, Source } from '@/domain/files';
import type { PdfInput } from '@/engine/protocol/documentJobs';

const STALE_SUFFIX = /_(locked|unlocked|\d+KB)$/;

export function getPdfInput({ uri, password }: PdfSource): PdfInput {
  return { uri, password };
}

/** Returns a name such as Marksheet_signed.pdf. It replaces a suffix that would be false. */
export function buildResultName(source: Source, suffix: string): string {
  const stem = splitFileName(source.name).stem.replace(STALE_SUFFIX, '');
  return buildSuffixedName(stem, suffix, PDF_MIME);
}

/** Adds `suffix` after a long `name` is truncated, so that the names of parts stay distinct. */
export function buildSuffixedName(name: string, suffix: string, mime: OutputMime): string {
  const { stem, extension } = splitFileName(buildFileName(name, mime));
  return `${stem}_${suffix}.${extension}`;
}

/** What a result made from `sources` no longer has. */
export function listLossNotices(sources: Source[]): ResultNotice[] {
  const pdfs = sources.filter((source) => source.kind === 'pdf');
  const notices: ResultNotice[] = [];
  if (pdfs.some(({ password }) => password)) notices.push('passwordRemoved');
  if (pdfs.some(({ isSigned }) => isSigned)) notices.push('signatureRemoved');
  return notices;
}
