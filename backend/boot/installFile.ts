import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { StartFailure } from '../config/StartFailure';
import { flushPathSync } from '../disk/flush';

const installSchema = z.object({
  secret: z.hex().length(64),
  epoch: z.uuid(),
  /** Paired once the database is known to hold the epoch too. */
  state: z.enum(['new', 'restoring', 'paired']),
});
export type Install = z.infer<typeof installSchema>;

export const INSTALL_FILE = 'install.json';

const pathIn = (dataDir: string) => join(dataDir, INSTALL_FILE);

export const secretOf = ({ secret }: Install) => Buffer.from(secret, 'hex');

export const readInstallFile = (dataDir: string) => {
  const path = pathIn(dataDir);
  if (!existsSync(path)) return null;
  const text = readFileSync(path, 'utf8');
  try {
    return installSchema.parse(JSON.parse(text));
  } catch {
    throw new StartFailure(`${path} is damaged. Restore from a backup.`);
  }
};

/** For commands that must not make a new install in a mistyped folder. */
export const requireInstallFile = (dataDir: string) => {
  const install = readInstallFile(dataDir);
  if (install) return install;
  throw new StartFailure(`No server has run in ${dataDir}. Check DATA_DIR.`);
};

export const writeInstallFile = (dataDir: string, install: Install) => {
  const draft = `${pathIn(dataDir)}.new`;
  writeFileSync(draft, JSON.stringify(install), { mode: 0o600, flush: true });
  renameSync(draft, pathIn(dataDir));
  flushPathSync(dataDir);
};
