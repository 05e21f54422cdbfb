import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { PROJECT_ROOT } from '@/scripts/engine/paths';

import { port } from '../../dev/scripts/address';

export const PREVIEW_URL = `http://localhost:${port}`;

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  large: { width: 390, height: 844 },
} as const;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

/** What the e2e specs and the UI benchmarks have in common. */
export const baseConfig = {
  outputDir: path.join(PROJECT_ROOT, 'build/test-results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.large,
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Skia needs WebGL, which a machine without a GPU provides in software.
        '--enable-unsafe-swiftshader',
      ],
    },
  },
} satisfies PlaywrightTestConfig;
