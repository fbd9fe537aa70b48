import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './support/launchOptions.js';
import { WAIT_TIMEOUT_MS } from './support/expect.js';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: fileURLToPath(new URL('support/globalSetup.js', import.meta.url)),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  use: {
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-US',
    actionTimeout: WAIT_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});
