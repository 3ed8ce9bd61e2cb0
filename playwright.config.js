import { defineConfig } from 'playwright/test';

import { PROGRAMS } from './tests/support/programs.js';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/buildApp.js',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its second try is listed as flaky: find out why.
  retries: process.env.CI ? 1 : 0,
  // Generous, because nothing waits them out unless it fails.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: PROGRAMS.chromium.path } },
});
