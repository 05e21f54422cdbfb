import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { AppError } from '@/domain/errors';

let instance: WrappedPdfiumModule | undefined;

/** Must resolve before any other function in this directory is called. */
export async function initPdfium(wasmBinary: ArrayBuffer): Promise<void> {
  instance = await init({ wasmBinary });
  instance.PDFiumExt_Init();
}

export function getPdfium(): WrappedPdfiumModule {
  if (!instance) throw new Error('PDFium is not initialized: await initPdfium first');
  return instance;
}

/** A view of PDFium's heap. Any PDFium call may grow the heap and detach the view. */
export function viewHeap(pointer: number, byteCount: number): Uint8Array {
  return getPdfium().pdfium.HEAPU8.subarray(pointer, pointer + byteCount);
}

function allocateBuffer(byteCount: number): number {
  const pointer = getPdfium().pdfium.wasmExports.malloc(byteCount);
  if (!pointer) throw new AppError('engineCrashed', `malloc failed: byteCount is ${byteCount}`);
  return pointer;
}

export function freeBuffer(pointer: number): void {
  getPdfium().pdfium.wasmExports.free(pointer);
}

/** Runs the synchronous `action` with a heap buffer, then frees the buffer. */
export function withBuffer<Result>(byteCount: number, action: (pointer: number) => Result): Result {
  const pointer = allocateBuffer(byteCount);
  try {
    return action(pointer);
  } finally {
    freeBuffer(pointer);
  }
}

export const WORD_BYTES = 4;

/** Reads `count` 32-bit values from the out-parameter that `fill` writes; null if it fails. */
export function readNumbers(
  type: 'float' | 'i32',
  count: number,
  fill: (pointer: number) => boolean | number,
): number[] | null {
  const { pdfium } = getPdfium();
  return withBuffer(count * WORD_BYTES, (pointer) => {
    if (!fill(pointer)) return null;
    return Array.from({ length: count }, (_, index) =>
      pdfium.getValue(pointer + index * WORD_BYTES, type),
    );
  });
}

/** Allocates a C struct of 32-bit fields. The caller frees it. */
export function allocateStruct(fields: number[]): number {
  const pointer = allocateBuffer(fields.length * WORD_BYTES);
  fields.forEach((value, index) =>
    getPdfium().pdfium.setValue(pointer + index * WORD_BYTES, value, 'i32'),
  );
  return pointer;
}
