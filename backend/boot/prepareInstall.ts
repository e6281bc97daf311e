import { randomBytes, randomUUID } from 'node:crypto';
import { StartFailure } from '../config/StartFailure';
import type { OpenDatabase } from '../db/database';
import { migrateToLatest } from '../db/migrateToLatest';
import { installs } from '../db/models/installs';
import { readInstallFile, writeInstallFile } from './installFile';

/** Migrates the database and pairs it with the data folder, or refuses if either has another partner. */
export const prepareInstall = (database: OpenDatabase, dataDir: string) =>
  database.alone(async () => {
    await migrateToLatest(database);
    const [row] = await database.db.select().from(installs);
    const install = readInstallFile(dataDir) ?? {
      secret: randomBytes(32).toString('hex'),
      epoch: randomUUID(),
      state: 'new',
    };
    if (!row && install.state === 'restoring') {
      throw new StartFailure(
        `The restore into ${dataDir} did not finish. Run it again.`,
      );
    }
    if (row ? row.epoch !== install.epoch : install.state === 'paired') {
      throw new StartFailure(
        `The database and the data folder ${dataDir} belong to different installs. Check DATABASE_URL and DATA_DIR.`,
      );
    }
    if (!row) {
      writeInstallFile(dataDir, install);
      await database.db.insert(installs).values({ epoch: install.epoch });
    }
    if (install.state !== 'paired') {
      writeInstallFile(dataDir, { ...install, state: 'paired' });
    }
    return install;
  });
