import type { PdfSource } from '@/domain/files';
import { assessPageText } from '@/domain/pageText';

import type { OperationContext } from '../context';
import { getPdfInput } from './results';

/** The page's own text if it is sound. Undefined if the page needs OCR. */
export async function readPageText(
  source: PdfSource,
  pageIndex: number,
  { services, signal }: OperationContext,
): Promise<string | undefined> {
  const params = { input: getPdfInput(source), pageIndex };
  const pageText = await services.engine.run('extractText', params, { signal });
  return assessPageText(pageText) === 'sound' ? pageText.text : undefined;
}
