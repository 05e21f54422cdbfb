// Copies the files that libraries load by URL into the served directory, so that none uses a CDN.
const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@tesseract.js-data/hin/4.0.0_best_int/hin.traineddata.gz',
  'zxing-wasm/full/zxing_full.wasm',
];
const outputDirectory = 'public/build';

mkdirSync(outputDirectory, { recursive: true });
for (const file of VENDOR_FILES) {
  copyFileSync(require.resolve(file), path.join(outputDirectory, path.basename(file)));
}
