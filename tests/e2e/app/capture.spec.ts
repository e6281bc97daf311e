import { createSession } from '../../support/records';
import { startSeededServer } from '../../support/seededServer';
import { seedPhotos } from '../../support/seeding';
import {
  button,
  field,
  openSession,
  shown,
  signIn,
  takePhotos,
  tiles,
} from './actions';
import { expect, expectOnServer, SITE, test } from './appTest';

test('a burst of taps and an instant Done keep every shot', async ({
  page,
  visitSession,
}) => {
  await visitSession(page);
  await button(page, 'Add photos').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await button(page, 'Take photo').evaluate(async (shutter: HTMLElement) => {
    for (let tap = 0; tap < 5; tap += 1) shutter.click();
    await Promise.resolve();
    document.querySelector<HTMLElement>('[aria-label=Done]')!.click();
  });
  await expect(field(page, 'Notes')).toBeVisible();
  await expect(tiles(page, 'uploaded')).toHaveCount(5);
});

test('a shot that could not be stored can be retried, even after leaving the camera', async ({
  page,
  visitSession,
}) => {
  await visitSession(page);
  await button(page, 'Add photos').click();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.name !== 'photos') return put.apply(this, args);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await button(page, 'Take photo').click();
  await expect(shown(page, '1 photo not saved yet')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Retry').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(1);
  await expect(shown(page, '1 photo not saved yet')).toBeHidden();
});

test('under 200 MB the shutter says "Storage full"', async ({
  page,
  visitSession,
}) => {
  await visitSession(page);
  await button(page, 'Add photos').click();
  await takePhotos(page, 1);
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({
      quota: 199 * 2 ** 20,
      usage: 0,
    });
  });
  await button(page, 'Take photo').click();
  await expect(shown(page, 'Storage full')).toBeVisible();
  await button(page, 'Done').click();
  await expect(tiles(page)).toHaveCount(1);
});

test('the shutter stops at the last photo that a session can hold', async ({
  page,
}) => {
  const server = await startSeededServer(async (account) => {
    const session = await createSession(account, { title: 'Big job' });
    return (services) => seedPhotos(services, session, 4999);
  });
  try {
    await signIn(page, server.owner.email, server.url);
    await openSession(page, 'Big job');
    await button(page, 'Add photos').click();
    await takePhotos(page, 1, 4999);
    await expect(shown(page, 'All 5,000 photos uploaded')).toBeVisible();
    await button(page, 'Take photo').click();
    await expect(
      shown(page, 'A session holds at most 5,000 photos'),
    ).toBeVisible();
    await expect(button(page, /^Photo 5001,/)).toHaveCount(0);
  } finally {
    await page.close();
    await server.stop();
  }
});

test('a refused camera is explained', async ({ page, visitSession }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () =>
      ({ state: 'denied' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await visitSession(page);
  await button(page, 'Add photos').click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
});

test('an open camera keeps its session when another device starts one', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  await visitSession(page);
  await button(page, 'Add photos').click();
  const other = await createSession(account, {
    address: 'Another site',
    startedAt: new Date().toISOString(),
  });
  await page.waitForResponse(
    async (reply) =>
      reply.url().includes('/changes') &&
      (await reply.text()).includes(other.id),
  );
  await takePhotos(page, 1);
  await expect(page.getByRole('heading', { name: SITE })).toBeVisible();
  await expectOnServer(account, `/sessions/${session.id}`).toMatchObject({
    photoCount: 1,
  });
});
