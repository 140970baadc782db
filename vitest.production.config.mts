import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these tests need Mosquitto installed.
export default defineConfig({
  test: {
    include: ['tests/production/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
