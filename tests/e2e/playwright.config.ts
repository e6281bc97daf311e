import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../../scripts/chromium.mjs';
import type { WorkerOptions } from './fixtures';
import { phone } from './phone';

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
    launchOptions: {
      executablePath: chromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', testIgnore: sharePageSpecs },
    { name: 'share-page', testMatch: sharePageSpecs, use: { withApp: false } },
  ],
});
