import { createReadStream } from 'node:fs';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { queryRows } from '../db/queryRows';

// Rows travel as lines of JSON that the database itself writes and reads, so
// this code serves the tables of any release.

const ROWS_A_STEP = 2000;

export const recordsPath = (table: string) => `records/${table}.jsonl`;

/** Every table, after those that it refers to. */
export const listTables = async (db: Database) => {
  const tables = await queryRows<{ name: string; parents: string[] }>(
    db,
    sql`select relname as name, array(
          select confrelid::regclass::text from pg_constraint
          where contype = 'f' and conrelid = t.oid and confrelid <> t.oid
        ) as parents
        from pg_class t
        where relkind = 'r' and relnamespace = 'public'::regnamespace
        order by name`,
  );
  const withParents = (table: string): string[] => {
    const parents = tables.find(({ name }) => name === table)?.parents ?? [];
    return [...parents.flatMap(withParents), table];
  };
  return [...new Set(tables.flatMap(({ name }) => withParents(name)))];
};

export async function* dumpTable(transaction: Database, table: string) {
  await transaction.execute(
    sql`declare dump cursor for
        select to_json(t)::text as line from ${sql.identifier(table)} t`,
  );
  for (;;) {
    const rows = await queryRows<{ line: string }>(
      transaction,
      sql.raw(`fetch ${ROWS_A_STEP} from dump`),
    );
    if (!rows.length) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await transaction.execute(sql`close dump`);
}

export const loadTable = async (db: Database, table: string, file: string) => {
  const name = sql.identifier(table);
  const insert = (lines: string[]) =>
    db.execute(
      sql`insert into ${name} select * from
          json_populate_recordset(null::${name}, ${`[${lines.join()}]`}::text::json)`,
    );
  // Not readline, which also breaks at the Unicode line separators that a note may hold.
  const options = { encoding: 'utf8', highWaterMark: 1024 * 1024 } as const;
  let unfinished = '';
  for await (const text of createReadStream(file, options)) {
    const lines = `${unfinished}${text}`.split('\n');
    unfinished = lines.pop() ?? '';
    await insert(lines);
  }
};
