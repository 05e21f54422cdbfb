import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { MAX_PAGE_COUNT } from '@/domain/inputLimits';

import { allocateStruct, freeBuffer, getPdfium, readNumbers, viewHeap } from './runtime';
import { isTruncatedPdf } from './truncation';

const FPDF_ERR_PASSWORD = 4;

export interface PdfiumDocument {
  /** FPDF_DOCUMENT. */
  handle: number;
  /** FPDF_FORMHANDLE, which draws form fields. */
  formHandle: number;
  pageCount: number;
  isEncrypted: boolean;
  close(): void;
}

/** An FPDF_FILEACCESS that reads from `bytes`, so that the file is not copied to the heap. */
function createFileAccess(bytes: Uint8Array) {
  const { pdfium } = getPdfium();
  const readBlock = (_param: number, offset: number, pointer: number, byteCount: number) => {
    viewHeap(pointer, byteCount).set(bytes.subarray(offset, offset + byteCount));
    return 1;
  };
  const readBlockPointer = pdfium.addFunction(readBlock, 'iiiii');
  const pointer = allocateStruct([bytes.length, readBlockPointer, 0]);
  const release = () => {
    freeBuffer(pointer);
    pdfium.removeFunction(readBlockPointer);
  };
  return { pointer, release };
}

function createOpenError(errorNumber: number, password: string | undefined): AppError {
  if (errorNumber !== FPDF_ERR_PASSWORD) {
    return new AppError('corruptFile', `FPDF_LoadCustomDocument failed: error is ${errorNumber}`);
  }
  return password
    ? new AppError('invalidPassword', 'password does not open the PDF')
    : new AppError('passwordRequired', 'the PDF is encrypted and password is absent');
}

/**
 * The caller must close the document; prefer `withDocument`.
 * Throws passwordRequired, invalidPassword, corruptFile or tooManyPages.
 */
export function openDocument(bytes: Uint8Array, password?: string): PdfiumDocument {
  if (isTruncatedPdf(bytes)) throw new AppError('corruptFile', 'the PDF has no final startxref');

  const api = getPdfium();
  const fileAccess = createFileAccess(bytes);
  const handle = api.FPDF_LoadCustomDocument(fileAccess.pointer, password ?? '');
  if (!handle) {
    fileAccess.release();
    throw createOpenError(api.FPDF_GetLastError(), password);
  }

  const formInfo = api.PDFiumExt_OpenFormFillInfo();
  const formHandle = api.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  const close = () => {
    api.PDFiumExt_ExitFormFillEnvironment(formHandle);
    api.PDFiumExt_CloseFormFillInfo(formInfo);
    api.FPDF_CloseDocument(handle);
    fileAccess.release();
  };

  const pageCount = api.FPDF_GetPageCount(handle);
  if (pageCount < 1 || pageCount > MAX_PAGE_COUNT) {
    close();
    const code = pageCount < 1 ? 'corruptFile' : 'tooManyPages';
    throw new AppError(code, `pageCount ${pageCount} is outside 1 to ${MAX_PAGE_COUNT}`);
  }
  return { handle, formHandle, pageCount, isEncrypted: api.EPDF_IsEncrypted(handle), close };
}

export async function withDocument<Result>(
  bytes: Uint8Array,
  password: string | undefined,
  action: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = openDocument(bytes, password);
  try {
    return await action(document);
  } finally {
    document.close();
  }
}

/** Runs the synchronous `action` with an FPDF_PAGE, then closes the page. */
export function withPage<Result>(
  document: PdfiumDocument,
  pageIndex: number,
  action: (pageHandle: number) => Result,
): Result {
  const api = getPdfium();
  const pageHandle = api.FPDF_LoadPage(document.handle, pageIndex);
  if (!pageHandle) throw createPageError(document, pageIndex);
  try {
    return action(pageHandle);
  } finally {
    api.FPDF_ClosePage(pageHandle);
  }
}

function createPageError({ pageCount }: PdfiumDocument, pageIndex: number): Error {
  return pageIndex >= 0 && pageIndex < pageCount
    ? new AppError('corruptFile', `pageIndex ${pageIndex} cannot be loaded`)
    : new RangeError(`pageIndex ${pageIndex} is out of range: pageCount is ${pageCount}`);
}

/** In points, as displayed: CropBox and /Rotate applied. */
export function getPageSize(document: PdfiumDocument, pageIndex: number): Size {
  const size = readNumbers('float', 2, (pointer) =>
    getPdfium().FPDF_GetPageSizeByIndexF(document.handle, pageIndex, pointer),
  );
  if (!size) throw createPageError(document, pageIndex);
  return { width: size[0], height: size[1] };
}

export function getPageSizes(document: PdfiumDocument): Size[] {
  return Array.from({ length: document.pageCount }, (_, index) => getPageSize(document, index));
}

/** True if a signature field has been signed. An empty signature field does not count. */
export function isDocumentSigned({ handle }: PdfiumDocument): boolean {
  const api = getPdfium();
  for (let index = 0; index < api.FPDF_GetSignatureCount(handle); index++) {
    const signature = api.FPDF_GetSignatureObject(handle, index);
    if (api.FPDFSignatureObj_GetContents(signature, 0, 0) > 0) return true;
  }
  return false;
}
