import {
  button,
  field,
  goOffline,
  goOnline,
  offlineErrors,
  openSession,
  shown,
} from './actions';
import { expect, expectOnServer, SITE, test } from './appTest';

test('odd text reaches an open second device unchanged', async ({
  page,
  visitSession,
  otherBrowser,
}) => {
  const text = '  👷🏽‍♀️ שלום مرحبا\n\n<b>bold</b> <img src=x> & 100% _\t"é"\n';
  await visitSession(page);
  const desk = await visitSession(await otherBrowser());
  await field(page, 'Notes').fill(text);
  await expect(field(desk, 'Notes')).toHaveValue(text);
});

test('the later of two offline edits wins, and the other can be copied, restored and undone', async ({
  page,
  visitSession,
  otherBrowser,
  guard,
}) => {
  guard.allow(offlineErrors);
  await visitSession(page);
  const desk = await visitSession(await otherBrowser());
  for (const [device, text] of [
    [page, 'From the site'],
    [desk, 'From the desk'],
  ] as const) {
    await goOffline(device);
    await field(device, 'Notes').fill(text);
    await field(device, 'Notes').blur();
  }
  await goOnline(desk);
  await expect(shown(desk, 'Synced')).toBeVisible();
  await goOnline(page);
  for (const device of [page, desk]) {
    await expect(field(device, 'Notes')).toHaveValue('From the desk');
    await expect(shown(device, 'Two devices edited these notes')).toBeVisible();
  }

  await button(page, 'Review').click();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'From the site',
  );
  await button(page, 'Restore').click();
  await expect(field(page, 'Notes')).toHaveValue('From the site');
  await button(page, 'Undo').click();
  await expect(field(page, 'Notes')).toHaveValue('From the desk');
  await expect(button(desk, 'Review')).toBeHidden();
});

test('an edit from elsewhere waits while the field is in use, and is kept if typed over', async ({
  page,
  visitSession,
  otherBrowser,
}) => {
  await visitSession(page);
  const desk = await visitSession(await otherBrowser());
  await field(page, 'Notes').pressSequentially('Mine');
  await expect(field(desk, 'Notes')).toHaveValue('Mine');
  await field(desk, 'Notes').fill('Theirs');
  await expect(shown(page, 'Changed on another device')).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('Mine');

  await page.keyboard.type(' still');
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('Theirs');
  await button(page, 'Dismiss').click();
  await expect(button(page, 'Review')).toBeHidden();
  await expect(field(page, 'Notes')).toHaveValue('Mine still');
});

test('text being typed when the session is deleted elsewhere is offered back', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(/status of (404|410)/);
  await visitSession(page);
  await field(page, 'Notes').pressSequentially('Meter reads 4471');
  await expect(shown(page, 'Synced')).toBeVisible();
  await account.delete(`/sessions/${session.id}`);
  await expect(
    shown(page, /^12 Mill Lane.* was deleted on another device/),
  ).toBeVisible();
  await button(page, 'Move to a new session').click();
  await expect(field(page, 'Notes')).toHaveValue('Meter reads 4471');
  await expectOnServer(account, '/sessions').toMatchObject({
    sessions: [{ notes: 'Meter reads 4471' }],
  });
});

test('a second tab takes over, and the first can take it back', async ({
  page,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors);
  await visitSession(page);
  await goOffline(page);
  await field(page, 'Notes').fill('First tab');
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(button(page, 'Use here')).toBeVisible();
  await expect(field(second, 'Notes')).toHaveValue('First tab');
  await field(second, 'Notes').fill('Second tab');

  await button(page, 'Use here').click();
  await expect(button(second, 'Use here')).toBeVisible();
  await openSession(page, SITE);
  await expect(field(page, 'Notes')).toHaveValue('Second tab');
});
