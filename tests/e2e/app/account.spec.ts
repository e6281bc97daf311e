import {
  addPhotos,
  button,
  card,
  field,
  fillAccount,
  goOffline,
  goOnline,
  offlineErrors,
  shown,
  signIn,
  tab,
} from './actions';
import { expect, SITE, test } from './appTest';

test('the sign-in form shows its errors inline, and keeps the email for a reset', async ({
  page,
  account,
  guard,
}) => {
  guard.allow(/status of 401/);
  await page.goto('/app/settings');
  await fillAccount(page, account.email, 'not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(
    'Wrong email or password',
  );
  await button(page, 'Reset password').click();
  await expect(field(page, 'Email')).toHaveValue(account.email);
  await button(page, 'Send reset link').click();
  await expect(shown(page, /Ask whoever runs the server/)).toBeVisible();
});

test('signing out with unsent work asks first, and the work is sent at the next sign-in', async ({
  page,
  account,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors);
  await visitSession(page);
  await goOffline(page);
  await addPhotos(page, 1);
  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 photo');
  await button(page, 'Sign out anyway').click();

  await fillAccount(page, account.email);
  await goOnline(page);
  await button(page, 'Sign in').click();
  await expect(card(page, SITE)).toContainText('1 photo uploaded');
});

test('deleting the account takes the word DELETE, and signs out', async ({
  page,
  account,
  guard,
}) => {
  guard.allow(/status of 401/);
  await signIn(page, account.email);
  await tab(page, 'Settings').click();
  await expect(shown(page, account.email)).toBeVisible();
  const deleteAll = button(page, 'Delete my account and all data');
  await deleteAll.click();
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(deleteAll).toBeDisabled();
  await page.keyboard.type('E');
  await deleteAll.click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await account.get('/sessions')).status).toBe(401);
});
