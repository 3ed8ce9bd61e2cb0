import { defineConfig } from 'playwright/test';

import { PROGRAMS } from './tests/support/programs.js';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/buildApp.js',
  fullyParallel: true,
  forbidOnly: true,
  // Generous, because nothing waits them out unless it fails.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: PROGRAMS.chromium.path } },
});
