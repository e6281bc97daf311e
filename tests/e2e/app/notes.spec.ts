import type { Account } from '../../support/apiClient';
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
import { holdRequests, sessionUrl } from './holdRequests';

const notesOnServer = (account: Account, { id }: { id: string }) =>
  expect.poll(async () => (await account.get(`/sessions/${id}`)).body.notes);

test('notes typed offline survive a reload, then reach the server', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors);
  await visitSession(page);
  await goOffline(page);
  await field(page, 'Notes').pressSequentially('No signal in the cellar');
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Notes')).toHaveValue('No signal in the cellar');
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Search sessions').fill('cellar');
  await openSession(page, SITE);

  await goOnline(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  await notesOnServer(account, session).toBe('No signal in the cellar');
});

test('leaving at once keeps every character of notes, title and address', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  await visitSession(page);
  await field(page, 'Notes').pressSequentially('Left in a hurry');
  await page.goBack();
  await openSession(page, SITE);
  await field(page, 'Address').fill('14 Mill Lane');
  await field(page, 'Title').fill('');
  await field(page, 'Title').pressSequentially('Roof survey');
  await page.reload();
  await expectOnServer(account, `/sessions/${session.id}`).toMatchObject({
    notes: 'Left in a hurry',
    title: 'Roof survey',
    address: '14 Mill Lane',
    locationSource: 'manual',
    lat: 40.015,
  });
});

test('a slow reply neither moves the cursor nor replaces typing', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  await visitSession(page);
  const edits = await holdRequests(page, 'PATCH', sessionUrl);
  await field(page, 'Notes').pressSequentially('One four');
  await expect(shown(page, 'Syncing')).toBeVisible();
  for (let step = 0; step < 4; step += 1)
    await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('two ');
  edits.release();
  await expect(shown(page, 'Synced')).toBeVisible();
  await page.keyboard.type('three ');
  await expect(field(page, 'Notes')).toHaveValue('One two three four');
  await notesOnServer(account, session).toBe('One two three four');
  expect(
    (await account.get(`/sessions/${session.id}`)).body.noteVersionCount,
  ).toBe(0);
});

test('a paste that is too long says so, and never cuts the text around it', async ({
  page,
  account,
  session,
  visitSession,
}) => {
  await visitSession(page);
  await field(page, 'Notes').fill('Start End');
  for (let step = 0; step < 3; step += 1)
    await page.keyboard.press('ArrowLeft');
  await page.keyboard.insertText('x'.repeat(5100));
  await expect(page.getByRole('alert')).toContainText(
    'the last 109 characters',
  );
  await notesOnServer(account, session).toBe(`Start ${'x'.repeat(4991)}End`);
  await page.keyboard.press('Backspace');
  await expect(shown(page, '4,999 / 5,000')).toBeVisible();
});

test('an edit that the server refuses is shown, and can be retried', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(/status of 400/);
  await visitSession(page);
  // The real server refuses the request once it is garbled on the way.
  await page.route(sessionUrl, (route) =>
    route.continue({ postData: '{"updatedAt":"never"}' }),
  );
  await field(page, 'Notes').fill('Keep this');
  await expect(shown(page, /^Not accepted by the server: Notes/)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await notesOnServer(account, session).toBe('Keep this');
});
