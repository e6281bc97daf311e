import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openDiskMedia } from '../../backend/media/diskMedia';
import { apiClient, signUp } from '../support/apiClient';
import { shareSession } from '../support/links';
import { mediaFiles } from '../support/mediaFiles';
import { startUpload } from '../support/partialUpload';
import { createSession, uploadPhoto } from '../support/records';
import { startInProcess } from '../support/testServer';
import { createTestStorage } from '../support/testStorage';
import { range } from '../support/withServer';

let storage;
let media;
let log;
let server;
let owner;

const start = async () => {
  media = openDiskMedia(storage.dataDir);
  server = await startInProcess(storage.env, { media, log });
};
const stop = async () => {
  const running = server;
  server = null;
  await running?.stop();
};
const restart = async () => {
  await start();
  return apiClient(server.url, owner.accessToken);
};

beforeEach(async () => {
  storage = await createTestStorage();
  log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  await start();
  owner = await signUp(server.url);
});
afterEach(async () => {
  await stop();
  await storage.remove();
  expect([...log.warn.mock.calls, ...log.error.mock.calls]).toEqual([]);
});

/** Stalls one kind of disk work until the server has been stopping for a while. */
const stall = (method: string) => {
  const work = media[method];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const calls = { begun: 0, ended: 0 };
  media[method] = async (...given) => {
    calls.begun += 1;
    await resumed;
    return work(...given).finally(() => (calls.ended += 1));
  };
  return {
    calls,
    untilReached: () => expect.poll(() => calls.begun).toBeGreaterThan(0),
    stopMeanwhile: () => {
      sleep(500).then(resume);
      return stop();
    },
  };
};

test('previews under way are finished, and the rest are left for their first viewer', async () => {
  const writing = stall('addPreview');
  const { id } = await createSession(owner);
  const photos = await Promise.all(range(12).map(() => uploadPhoto(owner, id)));
  await writing.untilReached();

  await writing.stopMeanwhile();
  expect(writing.calls.ended).toBe(writing.calls.begun);
  expect(writing.calls.begun).toBeLessThan(photos.length);

  const api = await restart();
  for (const { urls } of photos)
    expect((await api.get(urls.preview)).status).toBe(200);
});

test('an upload whose sender left before it was read is cleared away first', async () => {
  const staging = stall('stage');
  const upload = await startUpload(owner, (await createSession(owner)).id);
  await staging.untilReached();
  upload.abort();

  await staging.stopMeanwhile();
  expect(staging.calls.ended).toBe(1);
  expect(await readdir(join(storage.dataDir, 'staging'))).toEqual([]);
});

test('a deletion whose sender left is finished first', async () => {
  const { id } = await uploadPhoto(owner, (await createSession(owner)).id);
  const removing = stall('remove');
  const sender = new AbortController();
  fetch(`${server.url}/photos/${id}`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${owner.accessToken}` },
    signal: sender.signal,
  }).catch(() => {});
  await removing.untilReached();
  sender.abort();

  await removing.stopMeanwhile();
  expect(await mediaFiles(storage.dataDir)).toEqual([]);
});

test("an account's purge pauses between steps, and the next start finishes it", async () => {
  for (let made = 0; made < 25; made += 1)
    await uploadPhoto(owner, (await createSession(owner)).id);
  const removing = stall('remove');
  await owner.delete('/account');
  await removing.untilReached();

  await removing.stopMeanwhile();
  expect(removing.calls).toEqual({ begun: 1, ended: 1 });
  expect(await mediaFiles(storage.dataDir)).not.toEqual([]);

  await restart();
  await expect.poll(() => mediaFiles(storage.dataDir)).toEqual([]);
});

test('the last views of a link are counted', async () => {
  const { link } = await shareSession(owner, [{}]);
  const browser = { 'user-agent': 'Mozilla/5.0 (iPhone) Safari/605.1.15' };
  await Promise.all(
    range(20).map(() => owner.get(`/s/${link.token}`, browser)),
  );
  await stop();

  const api = await restart();
  expect((await api.get('/links')).body.links[0].viewCount).toBe(20);
});
