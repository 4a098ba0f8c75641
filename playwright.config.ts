import { defineConfig } from '@playwright/test';

import { CHROMIUM } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: CHROMIUM, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
