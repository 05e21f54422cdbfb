import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const ENGINE_HTML_PATH = path.join(PROJECT_ROOT, 'assets/engine.html');
