import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort';

// Debian keeps the server's programs off the PATH.
const debianFolder = '/usr/lib/postgresql';
const program = (name: string) =>
  existsSync(debianFolder)
    ? join(debianFolder, readdirSync(debianFolder).sort().at(-1)!, 'bin', name)
    : name;

const idOfPostgres = (flag: string) =>
  Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));

/** A PostgreSQL server of its own, on loopback, in a temporary folder. */
export const startPostgres = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'work-photos-pg-'));
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') }
      : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ['-D', folder, ...args], {
      cwd: folder,
      ...user,
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 200`;
  const start = () =>
    call('pg_ctl', '-l', join(folder, 'log'), '-o', options, 'start');
  const stop = () => call('pg_ctl', '-m', 'immediate', 'stop');

  await call('initdb', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    start,
    /** As a crash would. */
    stop,
    remove: async () => {
      await stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
};
