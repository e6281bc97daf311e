import { SECOND } from '@work-photos/shared/durations';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../boot/log';
import { StartFailure } from '../config/StartFailure';
import { drizzleOptions, type Database, type OpenDatabase } from './database';
import { rootCause } from './rootCause';

const START_LOCK = 4780;

/**
 * Drizzle never gives a connection back when BEGIN fails on it, so a few
 * database restarts would empty the pool for good. Here we lend it one ourselves.
 */
const transactionsOn = (pool: pg.Pool): Database['transaction'] => {
  const handles = new WeakMap<pg.PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, handle);
    return handle.transaction(work, config).finally(() => client.release());
  };
};

export const openPostgres = async (
  connectionString: string,
  log: Log,
): Promise<OpenDatabase> => {
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    connectionTimeoutMillis: 10 * SECOND,
    // In other zones, old dates come back with offsets that Date cannot read.
    options: '-c TimeZone=UTC',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  });
  // An unheard error would end the process. The pool opens new connections by itself.
  pool.on('error', (error) => log.warn('Lost a database connection', error));
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new StartFailure(
      `Cannot use the database in DATABASE_URL: ${rootCause(error).message}.`,
    );
  }

  const db: Database = drizzle(pool, drizzleOptions);
  db.transaction = transactionsOn(pool);
  return {
    db,
    migrate: (migrationsFolder) => migrate(drizzle(pool), { migrationsFolder }),
    alone: async (work) => {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [START_LOCK]);
        return await work();
      } finally {
        // Closing the connection frees the lock.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
};
