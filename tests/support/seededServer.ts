import { createLog } from '../../backend/boot/log';
import { openStorage } from '../../backend/boot/openStorage';
import type { Services } from '../../backend/boot/services';
import { readSettings } from '../../backend/config/settings';
import { openDiskMedia } from '../../backend/media/diskMedia';
import type { Account } from './apiClient';
import { startServerProcess } from './serverProcess';
import { createTestStorage } from './testStorage';

type Seed = (services: Services) => Promise<unknown>;

/**
 * The built server with one account. `prepare` uses the API, and gives back
 * what to write straight into the database while the server is stopped.
 */
export const startSeededServer = async (
  prepare: (account: Account) => Promise<Seed>,
) => {
  const { env, dataDir, remove } = await createTestStorage();
  const first = await startServerProcess({ env });
  const account = await first.signUp();
  const seed = await prepare(account);
  await first.stop();

  const { db, close } = await openStorage(
    readSettings(env),
    createLog(process.stderr),
    {},
  );
  await seed({ db, media: openDiskMedia(dataDir) } as Services);
  await close();

  const server = await startServerProcess({ env });
  return {
    ...server,
    owner: await server.signIn(account.email),
    stop: () => server.stop().then(remove),
  };
};
