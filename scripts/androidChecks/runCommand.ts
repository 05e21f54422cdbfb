import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from '../engine/paths';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function runNode(args: string[], directory: string): string {
  return execFileSync(process.execPath, args, {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runExpo(args: string[], directory: string): void {
  runNode([EXPO_CLI_PATH, ...args], directory);
}

export function runAutolinking<Output>(command: string): Output {
  const args = [AUTOLINKING_CLI_PATH, command, '--platform', 'android', '--json'];
  return JSON.parse(runNode(args, PROJECT_ROOT));
}
