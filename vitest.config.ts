import { defineConfig } from 'vitest/config';

// `hosting` needs PostgreSQL and Caddy, so `npm test` leaves it to `npm run test:hosting`.
const suites = ['shared', 'api', 'sync', 'phone', 'ops', 'hosting'];

export default defineConfig({
  test: {
    globalSetup: 'tests/support/globalSetup.ts',
    // Generous, because no test measures time and machines get busy.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: 2,
    projects: suites.map((name) => ({
      extends: true,
      test: { name, include: [`tests/${name}/**/*.test.ts`] },
    })),
  },
});
