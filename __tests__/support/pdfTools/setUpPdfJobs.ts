import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { PDFDocument } from 'pdf-lib';

import type { Rotation } from '@/domain/geometry';
import type { PdfInput } from '@/engine/protocol/documentJobs';
import type { CopiedPage, OutputPage } from '@/engine/protocol/editJobs';

import { createTestEngine } from '../createTestEngine';

export function copyPage(pageIndex: number, inputIndex = 0, rotation: Rotation = 0): CopiedPage {
  return { kind: 'copied', inputIndex, pageIndex, rotation };
}

/** The engine, with a temporary directory that lasts for the calling test file. */
export function setUpPdfJobs() {
  const engine = createTestEngine();
  const directory = mkdtempSync(path.join(tmpdir(), 'form-naap-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  const createUri = () => pathToFileURL(path.join(directory, randomUUID())).href;
  const readUri = (uri: string) => new Uint8Array(readFileSync(fileURLToPath(uri)));
  const writeBytes = (bytes: Uint8Array) => {
    const uri = createUri();
    writeFileSync(fileURLToPath(uri), bytes);
    return uri;
  };
  const writeInput = async (pdf: PDFDocument): Promise<PdfInput> => ({
    uri: writeBytes(await pdf.save({ useObjectStreams: false })),
  });

  /** Returns the bytes that `runJob` writes to the URI that it is given. */
  const readOutput = async (runJob: (outputUri: string) => Promise<unknown>) => {
    const outputUri = createUri();
    await runJob(outputUri);
    return readUri(outputUri);
  };
  const assemble = async (pdfs: PDFDocument[], pages: OutputPage[]) => {
    const inputs = await Promise.all(pdfs.map(writeInput));
    return readOutput((uri) => engine.run('assemblePdf', { inputs, outputs: [{ uri, pages }] }));
  };
  const lock = (input: PdfInput, password: string) =>
    readOutput((outputUri) => engine.run('lockPdf', { input, password, outputUri }));

  return { engine, createUri, readUri, writeBytes, writeInput, readOutput, assemble, lock };
}
