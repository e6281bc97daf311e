import { DAY } from '@work-photos/shared/durations';
import { createLink } from '../../support/links';
import { createSession, uploadPhoto } from '../../support/records';
import {
  allowLocation,
  button,
  card,
  expectLoadedImages,
  field,
  goOffline,
  goOnline,
  offlineErrors,
  shareSession,
  shown,
  signIn,
  startSession,
  tab,
  takePhotos,
  tiles,
} from './actions';
import { expect, expectOnServer, SITE, test } from './appTest';
import { storedPhotoFiles } from './storedPhotoFiles';

test('1. Empty start', async ({ page, account }) => {
  await signIn(page, account.email);
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await expect(button(page, 'Start session')).toBeVisible();
});

test('2. Auto location', async ({ page, account }) => {
  await allowLocation(page);
  await signIn(page, account.email);
  await button(page, 'Start session').click();
  await expect(field(page, 'Address')).toHaveValue('Boulder, Colorado');
  await field(page, 'Address').fill('4 Pearl Street, Boulder');
  await expect(field(page, 'Title')).toHaveValue('4 Pearl Street, Boulder');
  await button(page, 'Start').click();
  await expect(
    page.getByRole('heading', { name: '4 Pearl Street' }),
  ).toBeVisible();
  await expectOnServer(account, '/sessions').toMatchObject({
    sessions: [
      {
        address: '4 Pearl Street, Boulder',
        locationSource: 'manual',
        lat: 40.015,
        lng: -105.27,
      },
    ],
  });
});

test('3. Denied location', async ({ page, account }) => {
  await signIn(page, account.email);
  await button(page, 'Start session').click();
  await expect(
    shown(page, 'Location unavailable — enter address'),
  ).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('');
  await expect(button(page, 'Start')).toBeDisabled();
  await field(page, 'Address').fill('   ');
  await expect(button(page, 'Start')).toBeDisabled();
  await field(page, 'Address').fill(SITE);
  await expect(button(page, 'Start')).toBeEnabled();
});

test('4. No camera-roll writes', async ({ page, account }) => {
  // A browser's gallery is its downloads folder.
  const downloads: string[] = [];
  page.on('download', (download) => downloads.push(download.url()));
  await signIn(page, account.email);
  await startSession(page, SITE);
  await takePhotos(page, 3);
  await button(page, 'Done').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(3);
  await expect.poll(() => storedPhotoFiles(page)).toEqual([]);
  expect(downloads).toEqual([]);
});

test('5. Offline capture', async ({ page, account, guard }) => {
  guard.allow(offlineErrors);
  await signIn(page, account.email);
  await goOffline(page);
  await startSession(page, SITE);
  await takePhotos(page, 2);
  await expect(shown(page, '2 pending')).toBeVisible();
  await button(page, 'Done').click();
  await expect(tiles(page, 'queued')).toHaveCount(2);
  await expect(shown(page, '2 waiting: no connection')).toBeVisible();

  await goOnline(page);
  await expect(tiles(page, 'uploaded')).toHaveCount(2);
  expect((await account.get('/sessions')).body.sessions).toMatchObject([
    { photoCount: 2 },
  ]);
});

test('6. Search', async ({ page, account }) => {
  await createSession(account, { address: SITE });
  await createSession(account, { address: '9 Rue de l’Église, Orléans' });
  await signIn(page, account.email);
  await expect(page.getByRole('link')).toHaveCount(2);
  await field(page, 'Search sessions').fill('orleans EGLI');
  await expect(page.getByRole('link')).toHaveText([/Orléans/]);
});

test('7. Notes sync', async ({ page, visitSession, otherBrowser }) => {
  await visitSession(page);
  await field(page, 'Notes').pressSequentially('Gutter is loose');
  await expect(shown(page, 'Synced')).toBeVisible();
  const otherDevice = await visitSession(await otherBrowser());
  await expect(field(otherDevice, 'Notes')).toHaveValue('Gutter is loose');
});

test('8. Share link', async ({
  page,
  account,
  session,
  visitSession,
  otherBrowser,
}) => {
  for (let count = 0; count < 4; count += 1)
    await uploadPhoto(account, session.id);
  await visitSession(page);
  const client = await otherBrowser();
  await client.goto(await shareSession(page, '1 day'));
  await expectLoadedImages(client, 4);
  const [link] = (await account.get('/links')).body.links;
  expect(Date.parse(link.expiresAt) - Date.parse(link.createdAt)).toBe(DAY);
});

test('9. Revoke', async ({ page, account, session, otherBrowser, guard }) => {
  guard.allow(/status of 410/);
  await uploadPhoto(account, session.id);
  const client = await otherBrowser();
  await client.goto((await createLink(account, session.id)).url);
  await expectLoadedImages(client, 1);

  await signIn(page, account.email);
  await tab(page, 'Settings').click();
  await button(page, 'Shared links').click();
  await expect(shown(page, 'Whole session · 1 photo')).toBeVisible();
  await button(page, 'Revoke').click();
  await button(page, 'Revoke link').click();
  await expect(shown(page, 'No active links')).toBeVisible();

  await client.reload();
  await expect(
    client.getByText('This link is no longer available'),
  ).toBeVisible();
});

test('10. Delete session', async ({ page, account, session, visitSession }) => {
  await uploadPhoto(account, session.id);
  await uploadPhoto(account, session.id);
  const { url } = await createLink(account, session.id);
  await visitSession(page);
  await button(page, 'Delete session').click();
  await expect(page.getByRole('dialog')).toContainText('2 photos');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await expect(card(page, SITE)).toHaveCount(0);
  expect((await fetch(url)).status).toBe(410);
});

test('11. Local copy', async ({ page, account }) => {
  await signIn(page, account.email);
  await tab(page, 'Settings').click();
  const keepCopy = page.getByRole('switch', {
    name: 'Save a local copy of each photo',
  });
  await expect(keepCopy).not.toBeChecked();
  await keepCopy.click();
  await tab(page, 'Sessions').click();
  await startSession(page, SITE);
  await takePhotos(page, 1);
  await expect(tiles(page, 'uploaded')).toHaveCount(1);
  await expect
    .poll(() => storedPhotoFiles(page))
    .toContainEqual(expect.stringMatching(/^saved\/.*\.photo\.jpg$/));

  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, 'Remove local copies').click();
  await button(page, 'Remove').click();
  await expect.poll(() => storedPhotoFiles(page)).toEqual([]);
});
