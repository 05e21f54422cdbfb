// A page needs tens of MB of pixels, and the garbage collector lets many pages' worth pile up.
// Reusing the large buffers bounds the peak. The references are weak, so an idle pool holds nothing.
let freeBuffers: WeakRef<ArrayBuffer>[] = [];
/** The buffers allocated so far by the running task of `withScratchBuffers`. */
let scratchBuffers: Set<ArrayBufferLike> | undefined;

/** A smaller request gains little from reuse. */
const MIN_POOLED_BYTES = 50_000;

/** Zeroed bytes at the start of a buffer that may be longer. */
export function allocateBytes(byteCount: number): Uint8Array<ArrayBuffer> {
  if (byteCount < MIN_POOLED_BYTES) return new Uint8Array(byteCount);
  // Sizes are powers of 2, so that similar requests match. An untouched tail takes no real memory.
  const capacity = 2 ** Math.ceil(Math.log2(byteCount));
  const buffer = freeBuffers
    .find((reference) => reference.deref()?.byteLength === capacity)
    ?.deref();
  freeBuffers = freeBuffers.filter((reference) => ![undefined, buffer].includes(reference.deref()));
  const bytes = new Uint8Array(buffer ?? new ArrayBuffer(capacity), 0, byteCount);
  if (buffer) bytes.fill(0);
  scratchBuffers?.add(bytes.buffer);
  return bytes;
}

export function allocateFloats(length: number): Float32Array {
  return new Float32Array(allocateBytes(length * Float32Array.BYTES_PER_ELEMENT).buffer, 0, length);
}

export function allocateIntegers(length: number): Int32Array {
  return new Int32Array(allocateBytes(length * Int32Array.BYTES_PER_ELEMENT).buffer, 0, length);
}

/** Offers the arrays' buffers for reuse. Nothing may read or write the arrays afterwards. */
export function recycleBuffers(...arrays: { buffer: ArrayBufferLike }[]): void {
  for (const { buffer } of arrays) {
    scratchBuffers?.delete(buffer);
    if (buffer.byteLength >= MIN_POOLED_BYTES) freeBuffers.push(new WeakRef(buffer as ArrayBuffer));
  }
}

/** Runs the synchronous `task`, then recycles what it allocated, except what `listKept` names. */
export function withScratchBuffers<Result>(
  task: () => Result,
  listKept: (result: Result) => ArrayBufferView[] = () => [],
): Result {
  const outerBuffers = scratchBuffers;
  const buffers = (scratchBuffers = new Set());
  try {
    const result = task();
    for (const { buffer } of listKept(result)) buffers.delete(buffer);
    recycleBuffers(...[...buffers].map((buffer) => ({ buffer })));
    return result;
  } finally {
    scratchBuffers = outerBuffers;
  }
}
