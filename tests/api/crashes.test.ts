import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '@work-photos/shared/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { cleanUp } from '../../backend/boot/cleanUp';
import { apiClient } from '../support/apiClient';
import { realisticJpeg, thumbnailOf } from '../support/jpegs';
import { mediaFiles } from '../support/mediaFiles';
import { createSession, tryUpload, uploadPhoto } from '../support/records';
import { startServerProcess } from '../support/serverProcess';
import { startInProcess } from '../support/testServer';
import { createTestStorage } from '../support/testStorage';
import { idsOf, range } from '../support/withServer';

let storage;
let server;
let account;

beforeEach(async () => {
  storage = await createTestStorage();
  server = await startServerProcess({ env: storage.env });
  account = await server.signUp();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.kill();
  await storage.remove();
});

const restart = async () => {
  server = await startServerProcess({ env: storage.env });
  return apiClient(server.url, account.accessToken);
};
const files = () => mediaFiles(storage.dataDir);

test(
  'every acknowledged photo is whole after 20 kills during uploads',
  { timeout: 600_000 },
  async () => {
    const picture = await realisticJpeg(1, 1200, 900);
    const thumbnail = await thumbnailOf(picture);
    const bytesOf = (id: string) => Buffer.concat([picture, Buffer.from(id)]);
    const { id: sessionId } = await createSession(account);
    const acknowledged = [];
    let api = account;

    for (const round of range(20)) {
      const before = acknowledged.length;
      const statuses = new Set();
      const phones = range(4).map(async () => {
        for (;;) {
          const id = randomUUID();
          const reply = await tryUpload(api, sessionId, {
            id,
            photo: bytesOf(id),
            thumbnail,
          }).catch(() => null);
          if (!reply) return;
          statuses.add(reply.status);
          acknowledged.push(id);
        }
      });
      await expect
        .poll(() => acknowledged.length, { interval: 2 })
        .toBeGreaterThan(before);
      await sleep(round * 4);
      await server.kill();
      await Promise.all(phones);
      expect([...statuses]).toEqual([201]);
      api = await restart();
    }

    const { photos } = (await api.get(`/sessions/${sessionId}/photos`)).body;
    expect(idsOf(photos)).toEqual(expect.arrayContaining(acknowledged));
    expect((await api.get(`/sessions/${sessionId}`)).body.photoCount).toBe(
      photos.length,
    );
    for (const { id, urls } of photos) {
      expect((await api.get(urls.original)).bytes.equals(bytesOf(id))).toBe(
        true,
      );
      expect((await api.get(urls.thumbnail)).bytes.equals(thumbnail)).toBe(
        true,
      );
      expect(
        (await api.get(urls.preview)).bytes.toString('hex').endsWith('ffd9'),
      ).toBe(true);
    }

    // Two hours on, the clean-up has removed all that the kills left behind.
    await server.kill();
    const later = Date.now() + 2 * HOUR;
    const revived = await startInProcess(storage.env, { now: () => later });
    vi.spyOn(Date, 'now').mockReturnValue(later);
    await cleanUp(revived.services).finally(revived.stop);
    expect(new Set((await files()).map(dirname)).size).toBe(photos.length);
  },
);

test.each(['session', 'account'])(
  'a kill while the %s is being deleted leaves no file after the restart',
  async (what) => {
    const { id } = await createSession(account);
    const photos = await Promise.all(
      range(60).map(() => uploadPhoto(account, id)),
    );
    for (const { urls } of photos) await account.get(urls.preview);
    await expect.poll(files).toHaveLength(180);

    account
      .delete(what === 'session' ? `/sessions/${id}` : '/account')
      .catch(() => {});
    await expect
      .poll(async () => (await account.get(`/sessions/${id}`)).status, {
        interval: 1,
      })
      .not.toBe(200);
    await server.kill();
    const api = await restart();
    await expect.poll(files).toEqual([]);
    expect((await api.get(`/sessions/${id}`)).status).toBe(
      what === 'session' ? 410 : 401,
    );
  },
);
