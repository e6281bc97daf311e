import { PassThrough } from 'node:stream';
import { createLog } from '../../backend/boot/log';
import { startServer, type StandIns } from '../../backend/boot/startServer';
import { readSettings } from '../../backend/config/settings';
import type { MediaStore } from '../../backend/media/mediaStore';
import { apiClient, signIn, signUp } from './apiClient';
import { createMemoryDatabase } from './memoryDatabase';
import { createTestStorage } from './testStorage';

interface TestServerOptions {
  now?: () => number;
  /** By default, real files in a temporary folder. */
  media?: MediaStore;
  /** Settings, by their names in the environment. */
  env?: Record<string, string>;
}

/** The real server on a free loopback port, on storage that the caller keeps. */
export const startInProcess = async (
  env: Record<string, string>,
  standIns?: StandIns,
) => {
  const server = await startServer(
    readSettings({ PORT: '0', HOST: '127.0.0.1', ...env }),
    standIns,
  );
  return { ...server, url: `http://127.0.0.1:${server.port}` };
};

/** The real server in this process, on an in-memory database or a new one at TEST_DATABASE_URL. */
export const startTestServer = async ({
  env,
  ...standIns
}: TestServerOptions = {}) => {
  const storage = await createTestStorage();
  const logged: string[] = [];
  const logStream = new PassThrough({ encoding: 'utf8' }).on('data', (line) => {
    logged.push(line);
    if (/^\S+ error:/.test(line)) process.stderr.write(line);
  });
  const embedded = storage.env.DATABASE_URL
    ? undefined
    : await createMemoryDatabase();
  const { url, ...server } = await startInProcess(
    { ...storage.env, ...env },
    { ...standIns, embedded, log: createLog(logStream) },
  );
  return {
    url,
    port: server.port,
    services: server.services,
    dataDir: storage.dataDir,
    logged,
    /** Signed out. */
    api: apiClient(url),
    signUp: (email?: string) => signUp(url, email),
    signIn: (email: string) => signIn(url, email),
    stop: async () => {
      await server.stop();
      await storage.remove();
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
