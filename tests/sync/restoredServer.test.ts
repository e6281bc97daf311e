import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { testPassword } from '../support/apiClient';
import { tinyJpeg } from '../support/jpegs';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { createTestStorage } from '../support/testStorage';
import { FakePhone } from './support/FakePhone';
import { World } from './support/World';

const byCommand = (verb) => (DATA_DIR, backup) =>
  runCommand([verb, backup], { env: { DATA_DIR } });
const ways = {
  'the restore command': [byCommand('backup'), byCommand('restore')],
  'copying the data folder back': [
    (data, backup) => cp(data, backup, { recursive: true }),
    (data, backup) => cp(backup, data, { recursive: true }),
  ],
};

test.each(Object.keys(ways))(
  'after %s, a phone gives back the sessions, notes and kept photos made since the backup',
  async (way) => {
    const [backUp, restore] = ways[way];
    const storage = await createTestStorage('');
    const [DATA_DIR, backup] = ['data', 'backup'].map((name) =>
      join(storage.dataDir, name),
    );
    let server = await startServerProcess({ env: { DATA_DIR } });
    const phone = new FakePhone(new World());
    onTestFinished(async () => {
      phone.kill();
      await server.kill();
      await storage.remove();
    });
    const whileStopped = async (step) => {
      await phone.app.drain();
      await server.kill('SIGTERM');
      await step();
      server = await startServerProcess({
        env: { DATA_DIR, PORT: String(server.port) },
      });
      await phone.app.drain();
    };
    const writeSession = async (address, notes) => {
      const id = await phone.app.sessions.start({
        address,
        title: null,
        fix: null,
        locationSource: 'manual',
      });
      return writeNotes(id, notes);
    };
    const writeNotes = (id, notes) => {
      phone.app.sessions.setNotes(
        id,
        notes,
        phone.app.sessions.view(id).get().notesUpdatedAt,
      );
      return id;
    };
    const shoot = async (id, name) => {
      const jpeg = await tinyJpeg();
      phone.world.now += 1;
      phone.storage.cameraCache.set(name, { name, jpeg, thumbnail: jpeg });
      await phone.app.photos.add(id, name);
      const photo = phone.app.photos.list(id).get().photos.at(-1);
      await phone.app.photos.setCaption(id, photo.id, name);
    };
    const photosOnServer = async (...sessionIds) => {
      const owner = await server.signIn('owner@example.com');
      const replies = await Promise.all(
        sessionIds.map((id) => owner.get(`/sessions/${id}/photos`)),
      );
      return replies.map(({ body }) =>
        body.photos.map(({ id, sha256, takenAt, caption }) => ({
          id,
          sha256,
          takenAt,
          caption,
        })),
      );
    };

    await phone.launch();
    await phone.engine.signUp(server.url, {
      email: 'owner@example.com',
      password: testPassword,
    });
    await phone.app.setKeepLocalCopy(true);
    const older = await writeSession('Older', 'Before the backup');
    await shoot(older, 'Roof');
    await whileStopped(() => backUp(DATA_DIR, backup));
    writeNotes(older, 'After the backup');
    await shoot(older, 'Gutter');
    const newer = await writeSession('Newer', 'Only on the phone');
    await shoot(newer, 'Cellar');
    await phone.app.drain();
    const photos = await photosOnServer(older, newer);
    expect(photos.flat().map(({ caption }) => caption)).toEqual([
      'Roof',
      'Gutter',
      'Cellar',
    ]);
    await whileStopped(async () => {
      await rm(DATA_DIR, { recursive: true });
      await restore(DATA_DIR, backup);
    });

    const { sessions } = (
      await (await server.signIn('owner@example.com')).get('/sessions')
    ).body;
    expect(sessions).toMatchObject([
      { title: 'Newer', notes: 'Only on the phone', status: 'active' },
      { title: 'Older', notes: 'After the backup', status: 'ended' },
    ]);
    expect(phone.app.sessions.ids().get()).toEqual(
      sessions.map(({ id }) => id),
    );
    expect(await photosOnServer(older, newer)).toEqual(photos);
  },
);
