import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../.cache/test-results',
  globalSetup: './support/buildApp.ts',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Without a GPU, Chromium draws the chart in software.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-NZ',
    timezoneId: 'Pacific/Auckland',
    screenshot: 'only-on-failure',
  },
});
