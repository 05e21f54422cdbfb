import type { TFunction } from 'i18next';

import type { ResultFile, Source } from '@/domain/files';
import { formatSize } from '@/domain/formatSize';

type FileSummary = Pick<ResultFile, 'sizeBytes' | 'pageCount' | 'width' | 'height'>;

export function summarizeSource(source: Source): FileSummary {
  return source.kind === 'pdf'
    ? { sizeBytes: source.sizeBytes, pageCount: source.pageSizes.length }
    : { ...source, pageCount: 1 };
}

/** "413 × 531" for an image, "3 pages" for a PDF. */
export function describeContent(t: TFunction, { width, height, pageCount }: FileSummary): string {
  return width && height ? `${width} × ${height}` : t('common.pageCount', { count: pageCount });
}

/** "48 KB · 3 pages". */
export function describeFile(t: TFunction, facts: FileSummary): string {
  return `${formatSize(facts.sizeBytes)} · ${describeContent(t, facts)}`;
}

/** The name of a single file, or "3 files". */
export function describeFileNames(t: TFunction, files: { name: string }[]): string {
  return files.length === 1 ? files[0].name : t('common.fileCount', { count: files.length });
}

/** "Downloads / Form Naap / Asha", for path segments below Downloads. */
export function describeDownloadsPath(segments: string[]): string {
  return ['Downloads', ...segments].join(' / ');
}
