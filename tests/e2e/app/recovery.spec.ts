import {
  addPhotos,
  button,
  field,
  fillAccount,
  goOffline,
  goOnline,
  offlineErrors,
  shown,
} from './actions';
import { expect, expectOnServer, test } from './appTest';
import { storedPhotoFiles } from './storedPhotoFiles';

const workOffline = async (page) => {
  await goOffline(page);
  await field(page, 'Notes').fill('Unsent notes');
  await addPhotos(page, 1);
  await button(page, 'Back').click();
};

test('work for a session deleted elsewhere is discarded only after a question', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors, /status of (404|410)/);
  await visitSession(page);
  await workOffline(page);
  await account.delete(`/sessions/${session.id}`);
  await goOnline(page);
  await button(page, 'Discard').click();
  await expect(shown(page, 'Discard 1 photo and your notes?')).toBeVisible();
  expect(await storedPhotoFiles(page)).not.toEqual([]);
  await button(page, 'Discard for good').click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await expect.poll(() => storedPhotoFiles(page)).toEqual([]);
});

test('a forced sign-out says so, and unsent work goes up at the next sign-in', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors, /status of 401/);
  const signedIn = page.waitForResponse('**/auth/login');
  await visitSession(page);
  const { refreshToken } = await (await signedIn).json();
  await workOffline(page);
  await account.post('/auth/logout', { refreshToken });
  await goOnline(page);
  await expect(shown(page, 'You were signed out')).toBeVisible();

  await fillAccount(page, account.email);
  await button(page, 'Sign in').click();
  await expectOnServer(account, `/sessions/${session.id}`).toMatchObject({
    notes: 'Unsent notes',
    photoCount: 1,
  });
});
