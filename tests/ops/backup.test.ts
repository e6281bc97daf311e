import { appendFile, cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { expectOneLine } from '../support/expectOneLine';
import { mediaFiles } from '../support/mediaFiles';
import { createSession } from '../support/records';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { expectSharedJob, makeSharedJob } from '../support/sharedJob';
import { createTestStorage } from '../support/testStorage';

let source, target, backup, owner, job, feed, newerTokens;
let whileRunning, afterStopping;

beforeAll(async () => {
  [source, target] = [await createTestStorage(''), await createTestStorage('')];
  backup = join(target.dataDir, 'monday');
  const server = await startServerProcess(source);
  owner = await server.signUp();
  job = await makeSharedJob(owner);
  // More than one read's worth, so that a line and a character are split between reads.
  for (let count = 0; count < 80; count += 1) {
    await createSession(owner, { notes: '屋根'.repeat(2500) });
  }
  feed = (await owner.get('/changes')).body;
  whileRunning = await runCommand(['backup', backup], source);
  await server.kill();
  afterStopping = await runCommand(['backup', backup], source);

  const later = await startServerProcess(source);
  newerTokens = owner;
  for (let count = 0; count < 3; count += 1) {
    newerTokens = (await later.api.post('/auth/refresh', newerTokens)).body;
  }
  await later.stop();
});
afterAll(() => Promise.all([source.remove(), target.remove()]));

const copyOfBackup = async () => {
  const folder = await newFolder();
  await cp(backup, folder, { recursive: true });
  return folder;
};

test('a backup needs the server stopped, and shows its progress', () => {
  expectOneLine(whileRunning, /in use by another server/);
  expect(afterStopping.output).toMatch(/100% .* files[^]*Backed up to/);
  expect(afterStopping.code).toBe(0);
});

test('a restore keeps records, photos, links and sign-ins, and devices pull afresh', async () => {
  const fresh = await newStorage();
  // A server that ran but has no account holds no data.
  await (await serveOn(fresh.env)).kill('SIGTERM');
  expect((await runCommand(['restore', backup], fresh)).code).toBe(0);

  const server = await serveOn(fresh.env);
  await expectSharedJob(server.url, owner.accessToken, job);
  await server.signIn(owner.email);
  const refreshed = await server.api.post('/auth/refresh', newerTokens);
  expect(refreshed.status).toBe(200);

  const device = apiClient(server.url, refreshed.body.accessToken);
  const { body } = await device.get(`/changes?cursor=${feed.cursor}`);
  expect(body.restarted).toBe(true);
  const records = ({ sessions }) =>
    Object.fromEntries(
      sessions.map(({ coverUrl, ...rest }) => [rest.id, rest]),
    );
  expect(records(body)).toEqual(records(feed));
});

test('a restore refuses a target that holds data, and leaves it alone', async () => {
  const before = await readFile(join(source.dataDir, 'install.json'));
  expectOneLine(await runCommand(['restore', backup], source), /holds data/);
  expect(await readFile(join(source.dataDir, 'install.json'))).toEqual(before);
  await expectSharedJob(
    (await serveOn(source.env)).url,
    owner.accessToken,
    job,
  );
});

test('a backup overwrites nothing, and makes no install in a mistyped DATA_DIR', async () => {
  expectOneLine(await runCommand(['backup', backup], source), /is not empty/);
  expectOneLine(
    await runCommand(['backup', await newFolder()], await newStorage()),
    /No server has run in/,
  );
});

test('an unfinished backup, or one with damaged records, is refused', async () => {
  const [folder, fresh] = [await copyOfBackup(), await newStorage()];
  const restore = () => runCommand(['restore', folder], fresh);
  await appendFile(join(folder, 'records/sessions.jsonl'), '{');
  expectOneLine(await restore(), /damaged: records\/sessions.jsonl/);
  await rm(join(folder, 'SHA256SUMS'));
  expectOneLine(await restore(), /holds no finished backup/);
});

test('a lost photo is named by restore and counted by backup, and holds back nothing else', async () => {
  const [folder, fresh] = [await copyOfBackup(), await newStorage()];
  const files = await mediaFiles(folder);
  const original = files.find((file) => file.endsWith('original.jpg'))!;
  const thumbnail = files.find((file) => file.endsWith('thumbnail.jpg'))!;
  await rm(join(folder, original));
  await appendFile(join(folder, thumbnail), 'rot');

  const restored = await runCommand(['restore', folder], fresh);
  expect(restored.output).toContain('Restored');
  expect(restored.output).toContain(`${original} is missing or damaged`);
  expect(restored.output).toContain(`${thumbnail} is missing or damaged`);
  expect(restored.code).toBe(1);

  const backedUp = await runCommand(['backup', await newFolder()], fresh);
  expect(backedUp.output).toMatch(/no file in the data folder: 1\./);
  expect(backedUp.code).toBe(1);
});

test('a restore that was cut short stops the server, and can be run again', async () => {
  const fresh = await newStorage();
  const [file] = await mediaFiles(backup);
  await cp(join(backup, 'photos'), join(fresh.dataDir, 'photos'), {
    recursive: true,
  });
  await writeFile(join(fresh.dataDir, file!), 'half');
  const install = JSON.parse(
    await readFile(join(backup, 'install.json'), 'utf8'),
  );
  await writeFile(
    join(fresh.dataDir, 'install.json'),
    JSON.stringify({ ...install, state: 'restoring' }),
  );

  expectOneLine(await runCommand([], fresh), /restore .* did not finish/);
  expect((await runCommand(['restore', backup], fresh)).code).toBe(0);
  await expectSharedJob((await serveOn(fresh.env)).url, owner.accessToken, job);
});
