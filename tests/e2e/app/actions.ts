import { expect, type Page } from '@playwright/test';
import { testPassword } from '../../support/apiClient';

/** What a user does in the app, step by step. */

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name });
export const card = (page: Page, title: string | RegExp) =>
  page.getByRole('link', { name: title });
export const tiles = (page: Page, state = '') =>
  page.getByRole('button', { name: new RegExp(`^Photo \\d+, ${state}`) });
/** Screens under the one in front stay mounted, so text is looked for only where it shows. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const BOULDER = { latitude: 40.015, longitude: -105.27, accuracy: 12 };
export const offlineErrors = /ERR_INTERNET_DISCONNECTED/;

export const allowLocation = async (page: Page, place = BOULDER) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(place);
};

export const fillAccount = async (
  page: Page,
  email: string,
  password = testPassword,
) => {
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
};

export const signIn = async (page: Page, email: string, appUrl = '/app/') => {
  await page.goto(appUrl);
  await fillAccount(page, email);
  await button(page, 'Sign in').click();
  await expect(
    page.getByRole('heading', { name: 'Sessions', exact: true }),
  ).toBeVisible();
};

/** Ends in the camera. */
export const startSession = async (page: Page, address: string) => {
  await button(page, 'Start session').click();
  await field(page, 'Address').fill(address);
  await button(page, 'Start').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
};

export const takePhotos = async (
  page: Page,
  count: number,
  alreadyTaken = 0,
) => {
  for (let shot = 1; shot <= count; shot += 1) {
    await button(page, 'Take photo').click();
    await expect(
      button(page, new RegExp(`^Photo ${alreadyTaken + shot},`)),
    ).toBeVisible();
  }
};

/** From Session detail, through the camera and back. */
export const addPhotos = async (
  page: Page,
  count: number,
  alreadyTaken = 0,
) => {
  await button(page, 'Add photos').click();
  await takePhotos(page, count, alreadyTaken);
  await button(page, 'Done').click();
};

export const openSession = async (page: Page, title: string) => {
  await card(page, title).click();
  await expect(field(page, 'Notes')).toBeVisible();
};

export const linkInSheet = async (page: Page) =>
  (await page.getByText(/\/s\/[\w-]{32}$/).textContent())!;

/** From Session detail. Gives the link's URL. */
export const shareSession = async (page: Page, expiry = '7 days') => {
  await button(page, 'Share session').click();
  await page.getByRole('radio', { name: expiry }).click();
  await button(page, 'Create link').click();
  const url = await linkInSheet(page);
  await button(page, 'Close').click();
  return url;
};

/** Cuts the network once the app can be reloaded without it. */
export const goOffline = async (page: Page) => {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
};
export const goOnline = (page: Page) => page.context().setOffline(false);

export const expectLoadedImages = (page: Page, count: number) =>
  expect
    .poll(() =>
      page
        .locator('img:visible')
        .evaluateAll(
          (images: HTMLImageElement[]) =>
            images.filter((image) => image.naturalWidth > 0).length,
        ),
    )
    .toBe(count);
