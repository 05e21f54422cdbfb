import type { PDFDocument } from 'pdf-lib';

import type { ImageSource, PdfSource, ResultFile } from '@/domain/files';
import { silenceProgress } from '@/operations/context';
import { importSource } from '@/operations/importSource';

import { setUpTestContext } from '../setUpTestContext';
import { readPdf } from './readPdf';

/** A new context for each test, with functions that import fixtures and read results. */
export function setUpPdfOperations() {
  const getContext = setUpTestContext();
  const importBytes = async (bytes: Uint8Array, name: string, password?: string) => {
    const context = getContext();
    const file = await context.services.createPickedFile(bytes, name);
    return importSource(file, silenceProgress(context), password);
  };
  const readBytes = ({ uri }: { uri: string }) => getContext().services.files.readBytes(uri);

  return {
    getContext,
    readBytes,
    importPdf: async (pdf: PDFDocument) =>
      (await importBytes(await pdf.save(), 'Marks.pdf')) as PdfSource,
    importImage: async (bytes: Uint8Array) =>
      (await importBytes(bytes, 'Photo.jpg')) as ImageSource,
    importResult: async (result: ResultFile) =>
      (await importBytes(await readBytes(result), result.name, result.password)) as PdfSource,
    readResult: async (result: ResultFile) => readPdf(await readBytes(result), result.password),
  };
}
