import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const checkout = fileURLToPath(new URL('../..', import.meta.url));

/** Brings these parts of dist/ up to date. */
export const build = (...parts: string[]) => {
  execFileSync(process.execPath, ['scripts/build.mjs', ...parts], {
    cwd: checkout,
    stdio: 'inherit',
  });
};
