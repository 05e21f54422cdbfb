const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { pathToFileURL } = require('node:url');

const { transformSync, version } = require('esbuild');

const transformerSource = readFileSync(module.filename);

/** Compiles as the engine build does, and converts ES modules that use import.meta to CommonJS. */
module.exports = {
  getCacheKey: (source, filePath) =>
    createHash('sha1')
      .update(transformerSource)
      .update([version, filePath, source].join())
      .digest('hex'),

  process: (source, filePath) =>
    transformSync(source, {
      sourcefile: filePath,
      loader: filePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(filePath).href) },
      sourcemap: true,
    }),
};
