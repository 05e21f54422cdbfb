import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { AppError, throwIfAborted } from '@/domain/errors';
import type { JobContext } from '@/engine/jobContext';
import { encodeJpeg, initJpegEncoder } from '@/engine/jpeg/encodeJpeg';
import { initPdfium } from '@/engine/pdfium/runtime';
import { runJob } from '@/engine/runJob';
import type { EngineRunOptions, EngineService } from '@/services/engine';

let initialization: Promise<unknown> | undefined;

async function readWasm(specifier: string): Promise<ArrayBuffer> {
  return new Uint8Array(await readFile(require.resolve(specifier))).buffer;
}

/** Loads the WebAssembly modules once. Await it before calling an engine module directly. */
export async function initNodeEngine(): Promise<void> {
  initialization ??= Promise.all([
    readWasm('@embedpdf/pdfium/pdfium.wasm').then(initPdfium),
    readWasm('@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm')
      .then((bytes) => WebAssembly.compile(bytes))
      .then((module) => initJpegEncoder({ module })),
  ]);
  await initialization;
}

/** Job I/O over file:// URIs. */
export function createNodeJobContext({ signal, onProgress }: EngineRunOptions = {}): JobContext {
  return {
    async readFile(uri) {
      try {
        // A plain Uint8Array, as in the page: Buffer.slice returns a view and not a copy.
        const { buffer, byteOffset, length } = await readFile(fileURLToPath(uri));
        return new Uint8Array(buffer, byteOffset, length);
      } catch (cause) {
        throw new AppError('missingFile', `cannot read uri ${uri}`, { cause });
      }
    },
    async writeFile(uri, bytes) {
      const filePath = fileURLToPath(uri);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes);
    },
    encodeFastJpeg: (image, quality) => encodeJpeg(image, { quality }),
    reportProgress: (progress) => onProgress?.(progress),
    async yieldControl() {
      await setImmediate();
      if (signal) throwIfAborted(signal);
    },
  };
}

/** Shared by every instance, because they share the WebAssembly modules. */
let queue: Promise<unknown> = Promise.resolve();

/** Runs the engine's modules in this process. */
export function createNodeEngine(): EngineService {
  return {
    run(name, params, options = {}) {
      const job = queue.then(async () => {
        await initNodeEngine();
        if (options.signal) throwIfAborted(options.signal);
        return runJob(name, params, createNodeJobContext(options));
      });
      queue = job.catch(() => undefined);
      return job;
    },
  };
}
