import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartFailure } from '../config/StartFailure';

/** The system holds the lock, and frees it however the process ends. Returns the way to unlock. */
export const lockDataFolder = (dataDir: string, shared: boolean) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(dataDir, 'lock'), 'a+');
  const unlock = () => closeSync(descriptor);
  if (tryLock(descriptor, { shared })) return unlock;
  unlock();
  throw new StartFailure(
    `The data folder ${dataDir} is in use by another server, backup or restore. Stop that one first.`,
  );
};
