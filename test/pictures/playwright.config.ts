import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

/** Retakes the pictures in docs/images. It is not part of `npm test`. */
export default defineConfig(testConfig, {
  testMatch: 'takePictures.ts',
  outputDir: '../../.cache/picture-results',
  globalSetup: '../support/buildApp.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 1.5 },
});
