import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['{contract,server}/test/**/*.test.ts'], exclude: ['server/test/hosting'] },
      },
      // Real processes, on PostgreSQL and Redis.
      { extends: true, test: { name: 'hosting', include: ['server/test/hosting/*.test.ts'], testTimeout: 900_000 } },
    ],
  },
});
