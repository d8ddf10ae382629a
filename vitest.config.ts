import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['*/test/**/*.test.{ts,tsx}', 'test/**/*.test.ts'],
    // These need `npm run bundle` first, so `npm run test:bundles` runs them.
    exclude: [...defaultExclude, 'app/test/bundles/**'],
    globalSetup: ['test/support/reportReferenceData.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    // Tests use real PostgreSQL and real charts, and CI may have only two cores.
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
