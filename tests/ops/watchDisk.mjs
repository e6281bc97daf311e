// Loaded into the server before it starts, to see and to break what it asks of the disk.
// DISK_LOG names a file that gets a line for each flush and rename. The disk has
// as many bytes free as the file FREE_BYTES_FILE says, and at 0 the database cannot write its log.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { DISK_LOG, FREE_BYTES_FILE } = process.env;
const real = { ...fs, promises: { ...fs.promises } };
const paths = new Map();

const record = (line) => DISK_LOG && real.appendFileSync(DISK_LOG, `${line}\n`);
const freeBytes = () =>
  FREE_BYTES_FILE && real.existsSync(FREE_BYTES_FILE)
    ? real.readFileSync(FREE_BYTES_FILE, 'utf8')
    : '';
const reported = (stats) =>
  Number(freeBytes())
    ? { ...stats, bsize: 1, bavail: Number(freeBytes()) }
    : stats;

fs.openSync = (path, ...rest) => {
  const descriptor = real.openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};
fs.fsyncSync = (descriptor) => {
  record(`fsync ${paths.get(descriptor)}`);
  real.fsyncSync(descriptor);
};
fs.open = (path, ...rest) => {
  const done = rest.pop();
  real.open(path, ...rest, (error, descriptor) => {
    paths.set(descriptor, String(path));
    done(error, descriptor);
  });
};
fs.fsync = (descriptor, done) =>
  real.fsync(descriptor, (error) => {
    record(`fsync ${paths.get(descriptor)}`);
    done(error);
  });
fs.promises.open = async (path, ...rest) => {
  const file = await real.promises.open(path, ...rest);
  const sync = file.sync.bind(file);
  file.sync = () => sync().then(() => record(`fsync ${path}`));
  return file;
};
fs.writeSync = (descriptor, ...rest) => {
  if (paths.get(descriptor)?.includes('pg_wal') && freeBytes() === '0') {
    throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  }
  return real.writeSync(descriptor, ...rest);
};
fs.promises.rename = (from, to) => {
  record(`rename ${from} ${to}`);
  return real.promises.rename(from, to);
};
fs.promises.statfs = async (path) => reported(await real.promises.statfs(path));
syncBuiltinESMExports();
