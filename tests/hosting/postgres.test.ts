import { existsSync } from 'node:fs';
import { mkdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLog } from '../../backend/boot/log';
import { openPostgres } from '../../backend/db/openPostgres';
import { apiClient } from '../support/apiClient';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { expectOneLine } from '../support/expectOneLine';
import { realisticJpeg } from '../support/jpegs';
import { mediaFiles } from '../support/mediaFiles';
import { startUpload, untilStaged } from '../support/partialUpload';
import { startPostgres } from '../support/postgresServer';
import { createSession, sessionBody } from '../support/records';
import { runCommand } from '../support/serverProcess';
import { expectSharedJob, makeSharedJob } from '../support/sharedJob';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.remove());

test('two instances start together and act as one', async () => {
  const { env } = await newStorage(postgres.url);
  const [one, two] = await Promise.all([serveOn(env), serveOn(env)]);
  const owner = await one.signUp();
  const job = await makeSharedJob(owner);
  await expectSharedJob(two.url, owner.accessToken, job);

  await owner.post(`/links/${job.link.id}/revoke`);
  expect((await two.api.get(job.link.path)).status).toBe(410);
  await two.api.post('/auth/logout', owner);
  expect((await owner.get('/account')).status).toBe(401);
  expectOneLine(
    await runCommand(['backup', await newFolder()], { env }),
    /in use/,
  );
});

test("one instance's clean-up spares the other's upload", async () => {
  const { env, dataDir } = await newStorage(postgres.url);
  const one = await serveOn(env);
  const owner = await one.signUp();
  const { id: sessionId } = await createSession(owner);
  const photo = await realisticJpeg(2, 1200, 900);
  const upload = await startUpload(owner, sessionId, { photo });
  await untilStaged(one);

  const abandoned = join(dataDir, 'staging/abandoned');
  await mkdir(abandoned);
  await utimes(abandoned, 0, 0);
  const two = await serveOn(env);
  await expect.poll(() => existsSync(abandoned)).toBe(false);
  await two.kill('SIGTERM');

  const { status, body } = await upload.finish();
  expect(status).toBe(201);
  expect((await owner.get(body.urls.original)).bytes.equals(photo)).toBe(true);
});

test("another install's database, or an empty one, is refused and erases nothing", async () => {
  const [mine, other, empty] = await Promise.all(
    [1, 2, 3].map(() => newStorage(postgres.url)),
  );
  const server = await serveOn(mine.env);
  const owner = await server.signUp();
  const job = await makeSharedJob(owner);
  await server.kill('SIGTERM');
  await (await serveOn(other.env)).kill('SIGTERM');
  const files = await mediaFiles(mine.dataDir);

  for (const wrong of [
    { DATABASE_URL: other.env.DATABASE_URL },
    { DATABASE_URL: empty.env.DATABASE_URL },
    { DATABASE_URL: '' },
    { DATA_DIR: empty.dataDir },
  ]) {
    const env = { ...mine.env, ...wrong };
    expectOneLine(
      await runCommand([], { env }),
      /belong to different installs/,
    );
  }
  expect(await mediaFiles(mine.dataDir)).toEqual(files);
  await expectSharedJob((await serveOn(mine.env)).url, owner.accessToken, job);
});

test("a newer release's database is refused", async () => {
  const { env } = await newStorage(postgres.url);
  await (await serveOn(env)).kill('SIGTERM');
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  await client.query(
    `insert into drizzle.__drizzle_migrations values (99, 'later', 9e12)`,
  );
  await client.end();
  expectOneLine(await runCommand([], { env }), /newer release/);
});

test('a database that crashes under load gives 503, and is used again when it is back', async () => {
  const server = await serveOn((await newStorage(postgres.url)).env);
  const owner = await server.signUp();
  const job = await makeSharedJob(owner);

  const acknowledged: string[] = [];
  const writeUntilRefused = async () => {
    for (;;) {
      const { status, body } = await owner.post('/sessions', sessionBody());
      if (status !== 201) return body.code;
      acknowledged.push(body.id);
    }
  };
  const writers = Promise.all(Array.from({ length: 12 }, writeUntilRefused));
  await expect.poll(() => acknowledged.length).toBeGreaterThan(20);
  await postgres.stop();
  const refusals = await writers;
  const whileDown = await Promise.all(
    ['/health', '/account', job.link.path].map((path) => owner.get(path)),
  );
  await postgres.start();

  expect(new Set(refusals)).toEqual(new Set(['database_unavailable']));
  expect(whileDown.map(({ status }) => status)).toEqual([503, 503, 503]);
  await expectSharedJob(server.url, owner.accessToken, job);
  for (const id of acknowledged) {
    expect((await owner.get(`/sessions/${id}`)).status).toBe(200);
  }
  // A connection that was never given back would keep the server from stopping.
  expect(await server.kill('SIGTERM')).toBe(0);
});

test('transactions that fail to begin do not use up the connections', async () => {
  const { db, close } = await openPostgres(
    postgres.url,
    createLog(process.stderr),
  );
  const failToBegin = () =>
    db.transaction(async () => {}, { isolationLevel: 'none' as never });
  for (let count = 0; count < 50; count += 1) {
    await expect(failToBegin()).rejects.toThrow('Failed query: begin');
  }
  expect(await db.transaction(async () => 'committed')).toBe('committed');
  await close();
});

test('backup and restore move an install from embedded to PostgreSQL and back', async () => {
  let storage = await newStorage();
  let server = await serveOn(storage.env);
  const owner = await server.signUp();
  const job = await makeSharedJob(owner);

  for (const next of [await newStorage(postgres.url), await newStorage()]) {
    await server.kill('SIGTERM');
    const backup = await newFolder();
    expect((await runCommand(['backup', backup], storage)).code).toBe(0);
    expect((await runCommand(['restore', backup], next)).code).toBe(0);
    expectOneLine(await runCommand(['restore', backup], next), /holds data/);
    storage = next;
    server = await serveOn(storage.env);
    await expectSharedJob(server.url, owner.accessToken, job);
    await createSession(apiClient(server.url, owner.accessToken));
  }
});
