import { once } from 'node:events';
import { chmod, mkdir, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { apiClient } from '../support/apiClient';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { expectOneLine } from '../support/expectOneLine';
import { freePort } from '../support/freePort';
import { realisticJpeg } from '../support/jpegs';
import { startUpload, untilStaged } from '../support/partialUpload';
import { createSession } from '../support/records';
import { builtCommand, runCommand } from '../support/serverProcess';

test('--version and --help answer, and a mistyped command starts nothing', async () => {
  expect(await runCommand(['--version'], {})).toEqual({
    code: 0,
    output: `${version}\n`,
  });
  expect((await runCommand(['--help'], {})).output).toMatch(
    /backup[^]*restore[^]*reset-link[^]*DATA_DIR/,
  );
  const mistyped = await runCommand(['bakup'], await newStorage());
  expect(mistyped.code).toBe(1);
});

test('a bad setting is named', async () => {
  expectOneLine(
    await runCommand([], { env: { PORT: 'eighty' } }),
    /PORT must be a number/,
  );
});

test('a taken port is named', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const PORT = String((other.address() as AddressInfo).port);
  const env = { ...(await newStorage()).env, PORT };
  expectOneLine(
    await runCommand([], { env }),
    new RegExp(`Port ${PORT} is taken`),
  );
});

test('a read-only data folder is named', async () => {
  const folder = await newFolder();
  const DATA_DIR = join(folder, 'data');
  await mkdir(DATA_DIR, { mode: 0o555 });
  await chmod(folder, 0o755);
  // Root may write anywhere, so it gives up its rights at the first look at the folder.
  const asNobody = `import fs from 'node:fs'; import m from 'node:module';
    const { mkdirSync } = fs;
    fs.mkdirSync = (...given) => { if (process.getuid() === 0) process.setuid(65534); return mkdirSync(...given) };
    m.syncBuiltinESMExports();`;
  const command = builtCommand(
    '--import',
    `data:text/javascript,${encodeURIComponent(asNobody)}`,
  );
  expectOneLine(
    await runCommand([], { env: { DATA_DIR }, command }),
    /Cannot use .*data.* read-only/,
  );
});

test('a data folder that is a file is named', async () => {
  const DATA_DIR = join(await newFolder(), 'data');
  await writeFile(DATA_DIR, '');
  expectOneLine(
    await runCommand([], { env: { DATA_DIR } }),
    /a file is in the way/,
  );
});

test('an unreachable database is named, without its password', async () => {
  const DATABASE_URL = `postgres://me:hunter22@127.0.0.1:${await freePort()}/photos`;
  const result = await runCommand([], {
    env: { DATA_DIR: await newFolder(), DATABASE_URL },
  });
  expectOneLine(
    result,
    /Cannot use the database in DATABASE_URL.*ECONNREFUSED/,
  );
  expect(result.output).not.toContain('hunter22');
});

test('a data folder that has lost its database is refused', async () => {
  const storage = await newStorage();
  await (await serveOn(storage.env)).kill('SIGTERM');
  await rm(join(storage.dataDir, 'database'), { recursive: true });
  expectOneLine(await runCommand([], storage), /belong to different installs/);
});

test('SIGTERM refuses new callers and lets an upload finish', async () => {
  const storage = await newStorage();
  const server = await serveOn(storage.env);
  const owner = await server.signUp();
  const { id: sessionId } = await createSession(owner);
  const photo = await realisticJpeg(1, 1200, 900);
  const upload = await startUpload(owner, sessionId, { photo });
  await untilStaged(server);

  const exited = server.kill('SIGTERM');
  await expect.poll(server.output).toContain('Stopping');
  await expect(server.api.get('/health')).rejects.toThrow();
  // As Ctrl-C does under npm.
  server.kill('SIGINT');
  expect((await upload.finish()).status).toBe(201);
  expect(await exited).toBe(0);

  const again = apiClient((await serveOn(storage.env)).url, owner.accessToken);
  expect((await again.get(`/sessions/${sessionId}`)).body.photoCount).toBe(1);
});

test('reset-link works while the server runs', async () => {
  const server = await serveOn((await newStorage()).env);
  const { email } = await server.signUp();
  const env = { ...server.env, PORT: String(server.port) };
  const { output } = await runCommand(
    ['reset-link', ` ${email.toUpperCase()}`],
    { env },
  );
  const password = 'a new password';
  const reply = await fetch(output.trim().split('\n').at(-1)!, {
    method: 'POST',
    body: new URLSearchParams({ password }),
  });
  expect(reply.status).toBe(200);
  expect(
    (await server.api.post('/auth/login', { email, password })).status,
  ).toBe(200);
  expectOneLine(
    await runCommand(['reset-link', 'me'], { env }),
    /not an email/,
  );
});
