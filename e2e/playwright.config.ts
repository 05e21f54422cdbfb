import { defineConfig } from '@playwright/test';

import { PROJECT_ROOT } from '@/scripts/engine/paths';

import { baseConfig, PREVIEW_URL } from './support/config';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.ts',
  workers: process.env.CI ? 2 : 1,
  globalSetup: './support/buildBundle.ts',
  webServer: {
    command: 'npm start --workspace form-naap-preview',
    cwd: PROJECT_ROOT,
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
