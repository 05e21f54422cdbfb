import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const ENGINE_HTML_PATH = path.join(PROJECT_ROOT, 'assets/engine.html');

/** npm runs scripts in the project root, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
