import { randomUUID } from 'node:crypto';
import { MINUTE } from '@work-photos/shared/durations';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { photos } from '../../../backend/db/models/photos';
import { sessions } from '../../../backend/db/models/sessions';
import { testPassword } from '../../support/apiClient';
import { tinyJpeg } from '../../support/jpegs';
import { createMemoryMedia } from '../../support/memoryMedia';
import { startTestServer } from '../../support/testServer';
import { FakePhone } from './FakePhone';
import { startImpostor } from './startImpostor';
import { World } from './World';

/** The real server and any number of fake phones, on one fake clock. */
export const useRig = () => {
  const world = new World();
  const media = createMemoryMedia();
  const phones = [];
  let impostor, picture;

  const enter = async (phone, action, account) => {
    await phone.engine[action](rig.server.url, account);
    Object.assign(phone, { account, userId: phone.app.user.get().id });
    await world.settle();
    return phone;
  };
  const newPhone = async () => {
    const phone = new FakePhone(world);
    phones.push(phone);
    await phone.launch();
    return phone;
  };
  const rowsOf = (table, { userId }) =>
    rig.server.services.db
      .select()
      .from(table)
      .where(eq(table.ownerId, userId));

  const rig = {
    world,
    get impostorUrl() {
      return impostor.url;
    },
    fillServerDisk: media.failTimes,

    signUp: (phone) =>
      enter(phone, 'signUp', {
        email: `${randomUUID()}@example.com`,
        password: testPassword,
      }),
    signIn: (phone, account) => enter(phone, 'signIn', account),
    signedUpPhone: async () => rig.signUp(await newPhone()),
    secondPhone: async (first) => rig.signIn(await newPhone(), first.account),
    endSignIn: (phone) =>
      rig.server.api.post('/auth/logout', {
        refreshToken: JSON.parse(phone.storage.keychain).refreshToken,
      }),

    async relaunch(phone) {
      await phone.launch();
      await world.settle();
    },

    async startSession(phone) {
      const fix = { lat: 41.88, lng: -87.63, accuracy: 8 };
      const draft = {
        address: '12 Elm Street',
        title: null,
        fix,
        locationSource: 'gps',
      };
      const sessionId = await phone.untilKilled(
        phone.app.sessions.start(draft),
      );
      await world.settle();
      return sessionId;
    },

    async phoneInSession() {
      const phone = await rig.signedUpPhone();
      return { phone, sessionId: await rig.startSession(phone) };
    },

    async reconnectInOrder(...phones) {
      for (const phone of phones) {
        phone.connected.set(true);
        await world.settle();
      }
      for (const phone of phones) await phone.app.refresh();
    },

    async twoOfflinePhones({ clockErrorOfA = 0 } = {}) {
      const { phone: a, sessionId } = await rig.phoneInSession();
      const b = await rig.secondPhone(a);
      a.clockErrorMs = clockErrorOfA;
      await a.app.refresh();
      for (const phone of [a, b]) phone.connected.set(false);
      await world.pass(MINUTE);
      return { a, b, sessionId };
    },

    async shoot(phone, sessionId, ...names) {
      for (const name of names) {
        world.now += 1;
        phone.storage.cameraCache.set(name, {
          name,
          jpeg: picture,
          thumbnail: picture,
        });
        await phone.untilKilled(phone.app.photos.add(sessionId, name));
      }
      await world.settle();
    },

    view: (phone, sessionId) => phone.app.sessions.view(sessionId).get(),
    type: (phone, sessionId, text) =>
      phone.app.sessions.setNotes(
        sessionId,
        text,
        rig.view(phone, sessionId).notesUpdatedAt,
      ),

    sessionsOnServer: (phone) => rowsOf(sessions, phone),
    /** The names of the shots that the account's photos came from. */
    shotsOnServer: async (phone) =>
      (await rowsOf(photos, phone))
        .map(({ sha256 }) => phone.storage.shotNames.get(sha256))
        .sort(),

    async dropPhones() {
      phones.splice(0).forEach((phone) => phone.kill());
      await world.settle();
    },
  };

  beforeAll(async () => {
    [rig.server, impostor, picture] = await Promise.all([
      startTestServer({ now: () => world.now, media }),
      startImpostor(),
      tinyJpeg(0, 16, 16),
    ]);
  });
  afterEach(rig.dropPhones);
  afterAll(async () => {
    impostor.stop();
    await rig.server.stop();
  });
  return rig;
};
