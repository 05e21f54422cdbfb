import { defineConfig } from '@playwright/test';

import { baseConfig, PREVIEW_URL, ROOT_DIRECTORY } from './support/config';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.ts',
  workers: process.env.CI ? 2 : 1,
  globalSetup: './support/buildBundle.ts',
  webServer: {
    command: 'npm start --workspace form-naap-preview',
    cwd: ROOT_DIRECTORY,
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
