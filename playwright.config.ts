import { existsSync } from 'node:fs';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromiumPath } from './scripts/chromium.ts';

if (existsSync('.env')) process.loadEnvFile();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/export-preview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 300_000,
  // Longer than the app's longest backoff between two attempts to sync.
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: CHROMIUM_FLAGS,
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
});
