import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { MIN_CHROME_VERSION } from '@/engine/protocol/messages';

import { ENGINE_HTML_PATH, PROJECT_ROOT } from './engine/paths';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  'connect-src file: blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** ES5, so that a WebView too old to parse the engine still reports its version. */
const LOADING_SCRIPT =
  "ReactNativeWebView.postMessage(JSON.stringify({ type: 'loading', userAgent: navigator.userAgent }));";

// esbuild escapes `</script` in its output, so the bundle can be inlined as it is.
const { outputFiles } = buildSync({
  absWorkingDir: PROJECT_ROOT,
  entryPoints: ['engine/page/main.ts'],
  bundle: true,
  minify: true,
  write: false,
  format: 'iife',
  target: `chrome${MIN_CHROME_VERSION}`,
  loader: { '.wasm': 'binary' },
  // Emscripten resolves its default .wasm URL against import.meta.url, which an IIFE lacks.
  define: { 'import.meta.url': '"file:///"' },
});

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Form Naap engine</title>
</head>
<body>
<script>${LOADING_SCRIPT}</script>
<script>${outputFiles[0].text}</script>
</body>
</html>
`;

// A running dev server must never read a partial file.
const temporaryPath = `${ENGINE_HTML_PATH}.${process.pid}.tmp`;
mkdirSync(path.dirname(ENGINE_HTML_PATH), { recursive: true });
writeFileSync(temporaryPath, html);
renameSync(temporaryPath, ENGINE_HTML_PATH);
