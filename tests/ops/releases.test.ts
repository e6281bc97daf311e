import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { runCommand } from '../support/serverProcess';
import { expectSharedJob } from '../support/sharedJob';

// Each archive is what a release really wrote. Never write one again to make this pass.
const releases = join(import.meta.dirname, 'releases');
const archives = readdirSync(releases).filter((name) => name.endsWith('.br'));

const unpack = async (archive: string) => {
  const folder = await newFolder();
  const input = brotliDecompressSync(readFileSync(join(releases, archive)));
  execFileSync('tar', ['-xf', '-', '-C', folder], { input });
  return folder;
};

const expectDataSet = async (folder: string, DATA_DIR: string) => {
  const { email, job, revokedPath, disputedId, deletedId } = JSON.parse(
    readFileSync(join(folder, 'expected.json'), 'utf8'),
  );
  const server = await serveOn({ DATA_DIR });
  const owner = await server.signIn(email);
  const picture = Buffer.from(job.picture, 'base64');
  await expectSharedJob(server.url, owner.accessToken, { ...job, picture });
  expect((await server.api.get(revokedPath)).status).toBe(410);
  expect((await owner.get(`/sessions/${deletedId}`)).status).toBe(410);
  const kept = await owner.get(`/sessions/${disputedId}/note-versions`);
  expect(kept.body.versions).toMatchObject([{ notes: 'The text that lost' }]);
};

describe.each(archives)('%s', (archive) => {
  test('its data folder opens', async () => {
    const folder = await unpack(archive);
    await expectDataSet(folder, join(folder, 'data'));
  });

  test('its backup restores', async () => {
    const [folder, fresh] = [await unpack(archive), await newStorage()];
    const restored = await runCommand(
      ['restore', join(folder, 'backup')],
      fresh,
    );
    expect(restored.code).toBe(0);
    await expectDataSet(folder, fresh.dataDir);
  });
});
