import {
  allowLocation,
  BOULDER,
  button,
  field,
  goOffline,
  offlineErrors,
  shown,
  signIn,
  tab,
} from './actions';
import { expect, test } from './appTest';
import { holdRequests } from './holdRequests';

test('a late address never replaces typing, a rough fix is marked, and leaving asks first', async ({
  page,
  account,
}) => {
  await allowLocation(page, { ...BOULDER, accuracy: 900 });
  const lookUps = await holdRequests(page, 'POST', /\/geocode$/);
  await signIn(page, account.email);
  await tab(page, 'Camera').click();
  await field(page, 'Address').fill('Pump house');
  lookUps.release();
  await expect(shown(page, /approximate/)).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('Pump house');

  await field(page, 'Title').fill(' ');
  await expect(shown(page, 'The title cannot be blank')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await button(page, 'Cancel').click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
});

test('the address found at launch is not given to another place', async ({
  page,
  account,
  guard,
}) => {
  guard.allow(offlineErrors);
  await allowLocation(page);
  const foundAtLaunch = page.waitForResponse(/\/geocode$/);
  await signIn(page, account.email);
  await (await foundAtLaunch).finished();
  await goOffline(page);
  await button(page, 'Start session').click();
  await expect(field(page, 'Address')).toHaveValue('Boulder, Colorado');
  await button(page, 'Cancel').click();

  await allowLocation(page, { ...BOULDER, latitude: 39.75 });
  await button(page, 'Start session').click();
  await expect(
    shown(page, 'Location unavailable — enter address'),
  ).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('');
  await expect(field(page, 'Address')).toBeFocused();
});
