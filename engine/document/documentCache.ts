import type { JobContext } from '../jobContext';
import { openDocument, type PdfiumDocument } from '../pdfium/document';
import type { PdfInput } from '../protocol/documentJobs';

/** A preview alternates between an input and its result. */
const MAX_CACHED_DOCUMENT_COUNT = 2;

/** Oldest first. The content of a URI never changes, so an entry cannot be stale. */
const entries: { input: PdfInput; document: PdfiumDocument }[] = [];

/** Keeps the document open between jobs. The caller must not close or modify it. */
export async function getCachedDocument(
  input: PdfInput,
  context: JobContext,
): Promise<PdfiumDocument> {
  const cached = entries.find(
    (entry) => entry.input.uri === input.uri && entry.input.password === input.password,
  );
  if (cached) return cached.document;

  if (entries.length === MAX_CACHED_DOCUMENT_COUNT) entries.shift()?.document.close();
  const document = openDocument(await context.readFile(input.uri), input.password);
  entries.push({ input, document });
  return document;
}

export function clearDocumentCache(): void {
  for (const { document } of entries.splice(0)) document.close();
}
