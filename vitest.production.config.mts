import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these tests need Mosquitto installed.
export default defineConfig({
  test: {
    include: ['tests/production/*.test.ts'],
    globalSetup: 'tests/production/buildFirst.ts',
    // The files mostly wait for real timeouts, so more of them than cores can run at once.
    maxWorkers: 6,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
