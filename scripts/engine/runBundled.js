// Usage: node scripts/engine/runBundled.js <script.ts> [arguments]
//
// Runs a script as one esbuild bundle, as the engine page is. Under tsx, start-up loads hundreds
// of modules and each use of an imported constant is a getter call, which distorts timings.
const { createRequire } = require('node:module');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { compileFunction } = require('node:vm');

const { build } = require('esbuild');

const scriptPath = path.resolve(process.argv.splice(2, 1)[0]);

build({
  entryPoints: [scriptPath],
  bundle: true,
  write: false,
  platform: 'node',
  mainFields: ['module', 'main'],
  supported: { 'dynamic-import': false },
  external: ['@playwright/test', 'sharp'],
  define: { 'import.meta.url': JSON.stringify(pathToFileURL(scriptPath).href) },
}).then(({ outputFiles }) => {
  const runScript = compileFunction(outputFiles[0].text, ['require', '__dirname']);
  // scripts/engine/paths.ts derives the project root from this directory.
  runScript(createRequire(scriptPath), module.path);
});
