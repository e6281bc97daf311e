import type { Browser, Page } from '@playwright/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { button } from '../e2e/app/actions';
import { LAN_HOST, launchBrowser } from '../support/browser';
import { build } from '../support/build';
import { createSession, uploadPhoto } from '../support/records';
import { startTestServer, type TestServer } from '../support/testServer';
import { startThrottledProxy } from '../support/throttledProxy';

let server: TestServer;
let browser: Browser;

beforeAll(async () => {
  build('app');
  [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
}, 600_000);

afterAll(() => Promise.all([browser.close(), server.stop()]));

/** Signs in to an account with one session and photo, and opens that session. */
const openSession = async (origin: string) => {
  const account = await server.signUp();
  await uploadPhoto(account, (await createSession(account)).id);
  const page = await (await browser.newContext()).newPage();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.goto(`${origin}/app`);
  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: /Mill Lane/ }).click();
  await button(page, 'Photo 1, uploaded').waitFor();
  return { page, errors };
};

const storedPaths = (page: Page) =>
  page.evaluate(async () => {
    const paths = [];
    for (const name of await caches.keys())
      for (const { url } of await (await caches.open(name)).keys())
        paths.push(new URL(url).pathname);
    return paths;
  });

test('with the server gone, the app reloads signed in, from a cache of its own files alone', async () => {
  const line = await startThrottledProxy(server.url, {});
  const { page, errors } = await openSession(line.url);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await expect
    .poll(async () =>
      (await storedPaths(page)).filter((path) => path.endsWith('.ttf')),
    )
    .toHaveLength(4);
  await line.close();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');

  await page.reload();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Typed offline');
  await page.getByText('Saved on this device').waitFor();
  await page.goto(`${line.url}/app`);
  await page.getByRole('link', { name: /Mill Lane/ }).click();
  expect(await page.getByRole('textbox', { name: 'Notes' }).inputValue()).toBe(
    'Typed offline',
  );

  for (const path of await storedPaths(page))
    expect(path).toMatch(/^\/app\/($|_expo\/|assets\/|favicon)/);
  expect(errors).toEqual([]);
});

test('over plain HTTP on a LAN, notes sync and the camera says that it needs HTTPS', async () => {
  const { page, errors } = await openSession(
    `http://${LAN_HOST}:${server.port}`,
  );
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.getByRole('textbox', { name: 'Notes' }).fill('From the office');
  await page.getByText('Synced', { exact: true }).waitFor();
  await button(page, 'Add photos').click();
  await page.getByText('The camera needs HTTPS').waitFor();
  expect(errors).toEqual([]);
});
