import { openAsBlob } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { emptyDatabaseArchive } from '../../backend/db/embedded/createDatabaseFolder';

export const createMemoryDatabase = async () =>
  PGlite.create({
    loadDataDir: await openAsBlob(emptyDatabaseArchive, {
      type: 'application/x-gzip',
    }),
  });
