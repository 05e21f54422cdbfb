import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { AppError } from '@/domain/errors';
import type { ImageSource, PdfSource } from '@/domain/files';
import { listSinglePageRanges } from '@/domain/pageRanges';
import type { PhotoRule } from '@/domain/photoRule';
import { listSourcePages } from '@/domain/sourcePages';
import { compressSource } from '@/operations/compressSource';
import type { OperationContext } from '@/operations/context';
import { convertPagesToJpeg } from '@/operations/pdf/convertPagesToJpeg';
import { lockPdf } from '@/operations/pdf/editTools';
import { mergeSources, splitPdf } from '@/operations/pdf/pageTools';
import { makePhoto } from '@/operations/photo/makePhoto';
import { runOrCleanUp } from '@/operations/runOrCleanUp';

import { createPhotoJpeg } from '../support/imageFixtures';
import { createLabelledPdf } from '../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../support/pdfTools/setUpPdfOperations';

type Operation = (
  inputs: { pdf: PdfSource; photo: ImageSource },
  context: OperationContext,
) => Promise<unknown>;

const { getContext, importImage, importPdf } = setUpPdfOperations();
const limit = { minKB: 5, maxKB: 8 };
const rule: PhotoRule = { subject: 'signature', size: { kind: 'any' }, limit };
const ranges = listSinglePageRanges(2);

const OPERATIONS = Object.entries<Operation>({
  compressSource: ({ photo }, context) => compressSource(photo, { mode: 'target', limit }, context),
  makePhoto: ({ photo }, context) => makePhoto({ source: photo, rule }, context),
  mergeSources: ({ pdf, photo }, context) => mergeSources([photo, pdf], { limit }, context),
  splitPdf: ({ pdf }, context) => splitPdf(pdf, { ranges, limit }, context),
  convertPagesToJpeg: ({ pdf }, context) => convertPagesToJpeg(listSourcePages(pdf), {}, context),
  lockPdf: ({ pdf }, context) => lockPdf(pdf, 'abcd', context),
});

function listCacheFiles(): string[] {
  const directory = fileURLToPath(getContext().services.files.cacheDirectory);
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}

/** Runs `operation` once for each of its writes and engine jobs, with `fault` before that step. */
async function expectCleanFailures(
  operation: Operation,
  fault: (controller: AbortController) => void,
  code: string,
) {
  const pdf = await importPdf(await createLabelledPdf('Page', 2));
  const photo = await importImage(await createPhotoJpeg({ width: 240, height: 160 }));
  const inputFiles = listCacheFiles();
  const { files, engine, images } = getContext().services;
  let controller = new AbortController();
  let remainingStepCount = 0;
  function addFault<Args extends unknown[], Result>(step: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      if (remainingStepCount-- === 0) fault(controller);
      return step(...args);
    };
  }
  files.writeBytes = addFault(files.writeBytes);
  engine.run = addFault(engine.run);

  for (let stepIndex = 0; ; stepIndex++) {
    controller = new AbortController();
    remainingStepCount = stepIndex;
    const outcome = await runOrCleanUp((context) => operation({ pdf, photo }, context), {
      ...getContext(),
      signal: controller.signal,
    }).catch((error: unknown) => error);
    if (remainingStepCount >= 0) return expect(stepIndex).toBeGreaterThan(0);

    expect(outcome).toMatchObject({ code });
    expect(listCacheFiles()).toEqual(inputFiles);
    expect(images.counts.unreleased).toBe(0);
  }
}

function throwStorageFull(): never {
  throw new AppError('storageFull', 'test');
}

test.each(OPERATIONS)('%s leaves only its inputs when storage fills at any step', (_name, run) =>
  expectCleanFailures(run, throwStorageFull, 'storageFull'),
);

test.each(OPERATIONS)('%s leaves only its inputs after a cancel at any step', (_name, run) =>
  expectCleanFailures(run, (controller) => controller.abort(), 'cancelled'),
);
