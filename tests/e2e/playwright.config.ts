import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from '../support/browser';
import type { WorkerOptions } from './fixtures';

const sharePageSpecs = 'share-page/*.spec.ts';

export default defineConfig<object, WorkerOptions>({
  outputDir: `../../test-results/${(process.env.E2E_RUN ??= String(process.pid))}`,
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  // Generous, because no test measures time and machines get busy.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...phone,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', testIgnore: sharePageSpecs },
    { name: 'share-page', testMatch: sharePageSpecs, use: { withApp: false } },
  ],
});
