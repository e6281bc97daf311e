import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Leaves standard output to `npm pack`, whose callers read the file's name from it. */
export const toStandardError = ['ignore', 2, 2];

/** Runs a command in the checkout, showing its output. If it fails, so does this process. */
export const run = (command, args, { env, ...options } = {}) => {
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && /^np[mx]$/.test(command),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
  if (status === 0) return;
  console.error(
    `Failed: ${[command, ...args].join(' ')} ${error?.message ?? ''}`,
  );
  process.exit(status ?? 1);
};
