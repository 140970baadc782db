import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,server,dev}/**/__tests__/*.test.ts',
      'tests/{api,browser,native,contracts}/*.test.ts',
    ],
    expect: { poll: { timeout: 10_000 } },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
