import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { checkout } from '../../support/build';

export const appFolder = join(checkout, 'app');

/** Runs Expo's command line with no network. Rejects, with its output, when that fails. */
export const expo = (cwd: string, ...args: string[]) =>
  promisify(execFile)(
    process.execPath,
    [join(checkout, 'node_modules/expo/bin/cli'), ...args],
    {
      cwd,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
