import { defineConfig } from 'vitest/config';

const suites = ['shared', 'api', 'sync', 'phone', 'ops'];

export default defineConfig({
  oxc: { jsx: { runtime: 'automatic' } },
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
