import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { prepareZXingModule, readBarcodes as decodeBarcodes } from 'zxing-wasm/reader';

import { createTestContext } from '@/__tests__/support/createTestServices';
import { importSource } from '@/operations/importSource';
import { readBarcodes } from '@/operations/recognize';

import type { CorpusCheck } from '../corpus';

const wasmBinary = new Uint8Array(
  readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
).buffer;
prepareZXingModule({ overrides: { wasmBinary } });

/** ZXing stands in for ML Kit, so this checks the picture that the app gives its decoder. */
export default {
  kinds: ['barcodes'],
  async run({ filePath, expected }) {
    const context = createTestContext();
    context.services.barcodes.scanImage = async (uri) =>
      (await decodeBarcodes(readFileSync(fileURLToPath(uri)), { textMode: 'Plain' })).map(
        ({ text }) => ({ format: 'unknown', value: text }),
      );
    try {
      const source = await importSource({ uri: pathToFileURL(filePath).href }, context);
      const values = (await readBarcodes(source, context)).map(({ value }) => value);
      assert.deepEqual(values, [expected.slice(expected.indexOf(':') + 1)]);
      return values[0];
    } finally {
      await context.services.dispose();
    }
  },
} satisfies CorpusCheck;
