import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const administer = async (connectionString: string, statement: string) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new data folder and, given a PostgreSQL server, a new database on it. */
export const createTestStorage = async (
  postgresUrl = process.env.TEST_DATABASE_URL,
) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'work-photos-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
  return {
    dataDir,
    env: {
      DATA_DIR: dataDir,
      DATABASE_URL: postgresUrl ? new URL(name, postgresUrl).href : '',
    },
    remove: async () => {
      await rm(dataDir, { recursive: true, force: true });
      if (postgresUrl) {
        await administer(postgresUrl, `drop database ${name} with (force)`);
      }
    },
  };
};
