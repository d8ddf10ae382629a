import { defineConfig } from 'vitest/config';

// These tests read the output of `npm run bundle`, so they run apart from the unit tests.
export default defineConfig({
  test: { root: import.meta.dirname, testTimeout: 120_000, hookTimeout: 120_000 },
});
