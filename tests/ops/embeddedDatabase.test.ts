import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@work-photos/shared/durations';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../../backend/boot/log';
import { openEmbedded } from '../../backend/db/embedded/openEmbedded';
import { apiClient } from '../support/apiClient';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { expectOneLine } from '../support/expectOneLine';
import { createMemoryDatabase } from '../support/memoryDatabase';
import {
  createSession,
  sessionBody,
  tryUpload,
  uploadPhoto,
} from '../support/records';
import { builtCommand, runCommand } from '../support/serverProcess';
import { expectSharedJob, makeSharedJob } from '../support/sharedJob';

const MEGABYTE = 1024 * 1024;

const watchedDisk = async () => {
  const [storage, folder] = [await newStorage(), await newFolder()];
  const DISK_LOG = join(folder, 'log');
  const FREE_BYTES_FILE = join(folder, 'free');
  const watcher = new URL('watchDisk.mjs', import.meta.url).href;
  const command = builtCommand('--import', watcher);
  const env = { ...storage.env, DISK_LOG, FREE_BYTES_FILE };
  return {
    database: join(storage.dataDir, 'database'),
    options: { env, command },
    serve: () => serveOn(env, command),
    takeLog: async () => {
      const text = await readFile(DISK_LOG, 'utf8');
      await writeFile(DISK_LOG, '');
      return text.split('\n');
    },
    setFree: (bytes: number) => writeFile(FREE_BYTES_FILE, String(bytes)),
  };
};

test('the first database is flushed aside and then moved in, and every commit is flushed', async () => {
  const disk = await watchedDisk();
  const draft = `${disk.database}.new`;
  await mkdir(draft);
  await writeFile(join(draft, 'PG_VERSION'), 'left by a power cut');
  const server = await disk.serve();

  const firstStart = await disk.takeLog();
  const moved = firstStart.indexOf(`rename ${draft} ${disk.database}`);
  expect(firstStart.slice(0, moved)).toEqual(
    expect.arrayContaining(
      ['', '/base', '/global/pg_control'].map(
        (path) => `fsync ${draft}${path}`,
      ),
    ),
  );
  expect(firstStart[moved + 1]).toBe(`fsync ${server.dataDir}`);
  expect(existsSync(draft)).toBe(false);

  const account = await server.signUp();
  for (let count = 0; count < 3; count += 1) {
    await disk.takeLog();
    await createSession(account);
    expect((await disk.takeLog()).join()).toMatch(/fsync \S+\/pg_wal\/\w{24}/);
  }

  await server.kill('SIGTERM');
  expect(await disk.takeLog()).toContain(`fsync ${disk.database}/pg_xact`);
});

test("an upload's files and folders are flushed before its row, and its row before the reply", async () => {
  const disk = await watchedDisk();
  const server = await disk.serve();
  const owner = await server.signUp();
  const { id } = await createSession(owner);
  await disk.takeLog();
  await uploadPhoto(owner, id);

  const log = await disk.takeLog();
  const [, staged, stored] = log
    .find((line) => /^rename/.test(line))
    .split(' ');
  const commit = log.findLastIndex((line) => line.includes('/pg_wal/'));
  expect(log.slice(0, commit)).toEqual(
    expect.arrayContaining(
      [
        join(staged, 'original.jpg'),
        join(staged, 'thumbnail.jpg'),
        ...['.', '..', '../..', '../../..'].map((up) => join(stored, up)),
      ].map((path) => `fsync ${path}`),
    ),
  );
  expect(log[commit]).toMatch(/^fsync/);
});

test('a second server is kept out, and kill -9 loses nothing and frees the lock', async () => {
  const storage = await newStorage();
  const first = await serveOn(storage.env);
  const owner = await first.signUp();
  const job = await makeSharedJob(owner);
  expectOneLine(await runCommand([], storage), /in use by another server/);

  await first.kill('SIGKILL');
  await expectSharedJob(
    (await serveOn(storage.env)).url,
    owner.accessToken,
    job,
  );
});

test('vacuum and checkpoint run by themselves', async () => {
  const client = await createMemoryDatabase();
  await client.exec('create table notes as select generate_series(1, 500) n');
  const read = async (query: string) => (await client.query(query)).rows[0];
  const checkpoint = () => read('select redo_lsn from pg_control_checkpoint()');
  const before = await checkpoint();

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const database = openEmbedded(client, createLog(process.stderr));
  vi.advanceTimersByTime(MINUTE);

  await expect.poll(checkpoint).not.toEqual(before);
  expect(
    await read(`select reltuples, relallvisible > 0 as vacuumed
                from pg_class where relname = 'notes'`),
  ).toEqual({ reltuples: 500, vacuumed: true });
  await database.close();
  expect(vi.getTimerCount()).toBe(0);
});

test('a filling disk refuses photos, then records, then the start, and always allows deleting', async () => {
  const disk = await watchedDisk();
  const server = await disk.serve();
  const owner = await server.signUp();
  const job = await makeSharedJob(owner);

  await disk.setFree(200 * MEGABYTE);
  expect((await tryUpload(owner, job.session.id)).status).toBe(507);
  const spare = await createSession(owner);

  await disk.setFree(80 * MEGABYTE);
  expect((await owner.post('/sessions', sessionBody())).body).toEqual({
    code: 'disk_full',
    message: "The server's disk is full",
  });
  await expectSharedJob(server.url, owner.accessToken, job);
  const otherDevice = await server.signIn(owner.email);
  expect((await otherDevice.delete(`/sessions/${spare.id}`)).status).toBe(204);

  await server.kill('SIGTERM');
  await disk.setFree(10 * MEGABYTE);
  expectOneLine(await runCommand([], disk.options), /disk .* is full/);
});

test('when the disk fills under it, the server exits with one line and keeps what it acknowledged', async () => {
  const disk = await watchedDisk();
  const server = await disk.serve();
  const owner = await server.signUp();
  const job = await makeSharedJob(owner);
  const started = server.output();

  await disk.setFree(0);
  await expect(createSession(owner)).rejects.toThrow('fetch failed');
  expectOneLine(
    {
      code: await server.exited,
      output: server.output().slice(started.length),
    },
    /The database stopped .*No space left/,
  );

  await disk.setFree(1000 * MEGABYTE);
  const { url } = await disk.serve();
  await expectSharedJob(url, owner.accessToken, job);
  await createSession(apiClient(url, owner.accessToken));
});
