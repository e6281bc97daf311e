import { readFile } from 'node:fs/promises';
import { tinyJpeg } from '../../support/jpegs';
import { uploadPhoto } from '../../support/records';
import {
  button,
  expectLoadedImages,
  field,
  goOffline,
  linkInSheet,
  offlineErrors,
  shown,
  takePhotos,
  tiles,
} from './actions';
import { expect, expectOnServer, test } from './appTest';

test('the viewer swipes, zooms, captions and deletes', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  const photos = [];
  for (let count = 0; count < 3; count += 1)
    photos.push(await uploadPhoto(account, session.id));
  await visitSession(page);
  await tiles(page).first().click();
  await expect(shown(page, '1 of 3')).toBeVisible();
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 8 });
  await page.mouse.up();
  await expect(shown(page, '2 of 3')).toBeVisible();

  const original = page.waitForRequest(new RegExp(`${photos[1].id}/original`));
  await page.getByRole('img', { name: 'Photo' }).dblclick({ delay: 30 });
  await original;

  await field(page, 'Caption').pressSequentially('Cracked tile');
  await button(page, 'Next photo').click();
  await expect(field(page, 'Caption')).toHaveValue('');
  await button(page, 'Delete').click();
  await button(page, 'Delete 1 photo').click();
  await expect(shown(page, '2 of 2')).toBeVisible();
  await expect(field(page, 'Caption')).toHaveValue('Cracked tile');
  await expectOnServer(account, `/sessions/${session.id}/photos`).toMatchObject(
    {
      photos: [
        { id: photos[0].id },
        { id: photos[1].id, caption: 'Cracked tile' },
      ],
    },
  );
});

test('a pending photo shows in the viewer after an offline reload', async ({
  page,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors);
  await visitSession(page);
  await goOffline(page);
  await button(page, 'Add photos').click();
  await takePhotos(page, 1);
  await tiles(page).click();
  await expect(shown(page, '1 of 1')).toBeVisible();
  await page.reload();
  await expect(shown(page, '1 waiting: no connection')).toBeVisible();
  // The thumbnail, and the full photo over it.
  await expectLoadedImages(page, 2);
});

test('a selection is saved, shared and deleted', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  const picture = await tinyJpeg(7);
  const first = await uploadPhoto(account, session.id, { photo: picture });
  const second = await uploadPhoto(account, session.id);
  const third = await uploadPhoto(account, session.id);
  await visitSession(page);
  await tiles(page).first().click({ delay: 900 });
  await expect(shown(page, '1 selected')).toBeVisible();
  const saving = page.waitForEvent('download');
  await button(page, 'Save to device').click();
  expect(await readFile(await (await saving).path())).toEqual(picture);

  await page.getByRole('checkbox').last().click();
  await button(page, 'Share').click();
  await button(page, 'Create link').click();
  await linkInSheet(page);
  expect((await account.get('/links')).body.links).toMatchObject([
    { scope: 'photos', photoIds: [first.id, third.id] },
  ]);
  await button(page, 'Close').click();

  await button(page, 'Delete').click();
  await button(page, 'Delete 2 photos').click();
  await expect(tiles(page)).toHaveCount(1);
  await expectOnServer(account, `/sessions/${session.id}/photos`).toMatchObject(
    { photos: [{ id: second.id }] },
  );
});

test('Add photos reopens an ended session', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  const status = () =>
    expect.poll(
      async () => (await account.get(`/sessions/${session.id}`)).body.status,
    );
  await visitSession(page);
  await button(page, 'End session').click();
  await expect(shown(page, /[AP]M to /)).toBeVisible();
  await status().toBe('ended');
  await button(page, 'Add photos').click();
  await status().toBe('active');
});

test('a screen that crashes says so, and comes back', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(/No dates today/);
  await uploadPhoto(account, session.id);
  await visitSession(page);
  await expectLoadedImages(page, 1);
  const mend = await page.evaluateHandle(() => {
    const { prototype } = Intl.DateTimeFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, 'format')!;
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new Error('No dates today');
      },
    });
    return () => void Object.defineProperty(prototype, 'format', working);
  });
  await tiles(page).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await mend.evaluate((repair) => repair());
  await button(page, 'Try again').click();
  await expect(shown(page, '1 of 1')).toBeVisible();
});
