import { uploadPhoto } from '../../support/records';
import {
  addPhotos,
  button,
  field,
  goOffline,
  goOnline,
  linkInSheet,
  offlineErrors,
  shown,
} from './actions';
import { expect, test } from './appTest';
import { holdRequests, uploadUrl } from './holdRequests';

test('a double tap, and a retry after a lost reply, make one link', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(/ERR_CONNECTION_RESET/);
  await uploadPhoto(account, session.id);
  await visitSession(page);
  await field(page, 'Title').fill('For the insurer');
  await page.route(
    /\/links$/,
    (route) => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );
  await button(page, 'Share session').click();
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await button(page, 'Create link').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Create link').evaluate((control: HTMLElement) => [
    control.click(),
    control.click(),
  ]);

  const url = await linkInSheet(page);
  expect((await account.get('/links')).body.links).toMatchObject([
    { url, title: 'For the insurer' },
  ]);
  await expect(
    shown(page, 'This link works only on your own network'),
  ).toBeVisible();
  await button(page, 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(url);
});

test('pending photos are left out, or waited for', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  await uploadPhoto(account, session.id);
  await visitSession(page);
  const uploads = await holdRequests(page, 'POST', uploadUrl);
  await addPhotos(page, 2, 1);
  await expect(
    shown(page, 'Uploading 2 photos. Keep the app open'),
  ).toBeVisible();

  await button(page, 'Share session').click();
  await button(page, 'Share 1 now').click();
  await expect(shown(page, '2 photos left out')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Share session').click();
  await button(page, 'Wait for 2 photos').click();
  uploads.release();
  await linkInSheet(page);
  const { links } = (await account.get('/links')).body;
  expect(links.map(({ photoIds }) => photoIds.length).sort()).toEqual([1, 3]);
});

test('no link is made offline, or with nothing uploaded', async ({
  page,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors);
  await visitSession(page);
  await goOffline(page);
  await button(page, 'Share session').click();
  await expect(
    shown(page, "You're offline — links need a connection"),
  ).toBeVisible();
  await expect(button(page, 'Create link')).toBeDisabled();
  await goOnline(page);
  await expect(shown(page, /nothing to share/)).toBeVisible();
  await expect(button(page, 'Create link')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});
