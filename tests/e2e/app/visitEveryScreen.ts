import { expect, type Page } from '@playwright/test';
import { toIso } from '@work-photos/shared/durations';
import { addSampleSessions } from '../../demo/sampleSessions';
import type { Account } from '../../support/apiClient';
import {
  allowLocation,
  button,
  card,
  field,
  fillAccount,
  goOffline,
  goOnline,
  linkInSheet,
  openSession,
  shown,
  tab,
  takePhotos,
  tiles,
} from './actions';

const LONG_TITLE =
  'Rear extension and full rewire at the Old Schoolhouse, Llanfairpwllgwyngyllgogerychwyrndrobwll, second visit';

/** Goes through each screen and sheet of the app, and calls `look` at each. The account must be new. */
export const visitEveryScreen = async (
  page: Page,
  account: Account,
  look: (name: string) => Promise<void>,
) => {
  const visit = async (name: string, sign: ReturnType<typeof button>) => {
    await expect(sign).toBeVisible();
    await look(name);
  };
  const peek = async (name: string, opener: string, sign: string) => {
    await button(page, opener).click();
    await expect(button(page, sign)).toBeInViewport();
    await look(name);
    await button(page, 'Close').click();
  };

  await page.goto('/app/');
  await visit('sign-in', button(page, 'Sign in'));
  await button(page, 'Create an account').click();
  await button(page, 'Sign up').click();
  await visit('sign-up', shown(page, 'Enter a valid email address'));
  await button(page, 'Back to sign in').click();
  await button(page, 'Reset password').click();
  await visit('reset', button(page, 'Send reset link'));
  await button(page, 'Back to sign in').click();
  await fillAccount(page, account.email);
  await button(page, 'Sign in').click();
  await visit('no-sessions', shown(page, 'No sessions yet'));

  const [latest, , , , oldest] = await addSampleSessions(account);
  await account.patch(`/sessions/${oldest.id}`, {
    title: LONG_TITLE,
    updatedAt: toIso(Date.now()),
  });
  await account.patch(`/sessions/${oldest.id}`, {
    notes: 'Crack has not moved since the autumn.',
    deviceId: 'office',
    updatedAt: toIso(Date.now()),
  });
  await allowLocation(page);
  await page.reload();
  await visit('sessions', card(page, latest.title));
  await peek('date-range', 'Filter by date', 'Show sessions');
  await field(page, 'Search sessions').fill('zebra');
  await visit('no-matches', shown(page, 'No matching sessions'));
  await field(page, 'Search sessions').fill('schoolhouse');
  await openSession(page, LONG_TITLE);
  await visit('long-title', button(page, 'Review'));
  await peek('kept-notes', 'Review', 'Restore');
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();

  await openSession(page, latest.title);
  await visit('session', tiles(page).first());
  await peek('delete-session', 'Delete session', 'Delete');
  await button(page, 'Share session').click();
  await expect(button(page, 'Create link')).toBeInViewport();
  await look('share');
  await button(page, 'Create link').click();
  await linkInSheet(page);
  await look('link-ready');
  await button(page, 'Close').click();
  await button(page, 'Select').click();
  await page.getByRole('checkbox').nth(1).click();
  await visit('selection', shown(page, '1 selected'));
  await button(page, 'Stop selecting').click();
  await tiles(page).nth(2).click();
  await visit('viewer', shown(page, '3 of 6'));
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await tab(page, 'Settings').click();
  await visit('settings', button(page, 'Sign out'));
  await button(page, 'Shared links').click();
  await visit('links', button(page, 'Revoke'));
  await button(page, 'Back').click();
  await button(page, 'Delete my account and all data').click();
  await visit('delete-account', field(page, 'Type DELETE to confirm'));
  await button(page, 'Back').click();

  await tab(page, 'Sessions').click();
  await button(page, 'Start session').click();
  await visit('start', shown(page, 'Location found'));
  await button(page, /^Use /).click();
  await goOffline(page);
  await button(page, 'Start').click();
  await takePhotos(page, 3);
  await visit('camera', shown(page, '3 pending'));
  await button(page, 'Done').click();
  await visit('session-offline', field(page, 'Notes'));
  await peek('share-offline', 'Share session', 'Create link');
  await button(page, 'Back').click();
  await visit('sessions-offline', shown(page, 'Offline'));
  await goOnline(page);
};
