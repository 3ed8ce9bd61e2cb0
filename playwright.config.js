import { defineConfig } from 'playwright/test';

import { findChromium } from './tests/browser/support/chromium.js';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/buildApp.js',
  fullyParallel: true,
  forbidOnly: true,
  // Generous, because nothing waits them out unless it fails.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: findChromium() } },
});
