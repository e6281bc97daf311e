import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { checkout } from '../support/build';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { runCommand } from '../support/serverProcess';
import { expectSharedJob, makeSharedJob } from '../support/sharedJob';

const timeout = 900_000;

const npm = async (cwd: string, ...args: string[]) => {
  // Without what the test runner set, as from an operator's own shell.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(NODE_ENV|VITEST.*|npm_(package|lifecycle).*|npm_config_(local_)?prefix)$/.test(
          name,
        ),
    ),
  );
  const options = { cwd, env, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(
    'npm',
    [...args, '--prefer-offline', '--no-audit', '--no-fund'],
    options,
  );
  return stdout.trim();
};

const expectWorkingCommand = async (path: string) => {
  const command = [path];
  expect((await runCommand(['--version'], { command })).output).toBe(
    `${version}\n`,
  );
  const { env } = await newStorage();
  const server = await serveOn(env, command);
  const owner = await server.signUp();
  const job = await makeSharedJob(owner);
  await expectSharedJob(server.url, owner.accessToken, job);
  const place = await owner.post('/geocode', { lat: 40.015, lng: -105.27 });
  expect(place.body.address).toContain('Boulder');

  for (const page of ['/app/', job.link.path]) {
    const script = /src="([^"]+\.js)"/.exec(
      (await server.api.get(page)).body,
    )![1]!;
    expect((await server.api.get(script)).status).toBe(200);
  }
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(
    (await runCommand(['backup', await newFolder()], { env, command })).code,
  ).toBe(0);
};

test('installed from npm pack, with no build tools', { timeout }, async () => {
  const folder = await newFolder();
  const packed = await npm(
    checkout,
    'pack',
    '--silent',
    '--pack-destination',
    folder,
  );
  await npm(folder, 'install', '--global', '--prefix', folder, `./${packed}`);

  const installed = await readdir(
    join(folder, 'lib/node_modules/work-photo-organizer/node_modules'),
  );
  expect(
    installed.filter((name) => /expo|react|vite|esbuild|typescript/.test(name)),
  ).toEqual([]);
  await expectWorkingCommand(join(folder, 'bin/work-photo-organizer'));
});

test('installed from a git URL', { timeout }, async () => {
  const folder = await newFolder();
  await npm(folder, 'install', '--prefix', folder, `git+file://${checkout}`);
  expect(existsSync(join(folder, 'node_modules/expo'))).toBe(false);
  await expectWorkingCommand(
    join(folder, 'node_modules/.bin/work-photo-organizer'),
  );
});
