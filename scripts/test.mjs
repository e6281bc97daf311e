import { run } from './run.mjs';

run(process.execPath, ['scripts/setUp.mjs']);
const { chromiumPath } = await import('./chromium.mjs');
const env = { CHROMIUM_PATH: chromiumPath(), EXPO_OFFLINE: '1' };

run('npx', ['vitest', 'run', '--project', '!hosting'], { env });
run('npx', ['jest', '--config', 'tests/phone/jest.config.cjs'], { env });
run(
  'npx',
  ['playwright', 'test', '--config', 'tests/e2e/playwright.config.ts'],
  { env },
);
