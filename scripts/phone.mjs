import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { install } from './install.mjs';
import { root, run } from './run.mjs';

const envFile = join(root, '.env');
const settings = {
  ...(existsSync(envFile) && parseEnv(readFileSync(envFile, 'utf8'))),
  ...process.env,
};

install();
run('npx', ['expo', 'start', ...process.argv.slice(2)], {
  cwd: join(root, 'app'),
  env: { EXPO_PUBLIC_SERVER_PORT: settings.PORT?.trim() || '4780' },
});
