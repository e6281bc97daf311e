import { onTestFinished } from 'vitest';
import { startServerProcess, type CommandOptions } from './serverProcess';
import { createTestStorage } from './testStorage';

/** Embedded, unless given a PostgreSQL server. Removed when the test ends. */
export const newStorage = async (postgresUrl = '') => {
  const storage = await createTestStorage(postgresUrl);
  onTestFinished(storage.remove);
  return storage;
};

export const newFolder = async () => (await newStorage()).dataDir;

/** Killed when the test ends. */
export const serveOn = async (
  env: Record<string, string>,
  command?: CommandOptions['command'],
) => {
  const server = await startServerProcess({ env, command });
  onTestFinished(async () => void (await server.kill()));
  return server;
};
