import { startServerProcess } from '../../support/serverProcess';
import { createTestStorage } from '../../support/testStorage';
import {
  allowLocation,
  button,
  expectLoadedImages,
  field,
  fillAccount,
  shareSession,
  shown,
  tab,
  takePhotos,
  tiles,
} from './actions';
import { expect, test } from './appTest';

test('a new user shares three photos, and they outlive kill -9', async ({
  page,
  otherBrowser,
  guard,
}) => {
  const { env, remove } = await createTestStorage();
  let server = await startServerProcess({ env });
  try {
    await allowLocation(page);
    await page.goto(server.url);
    await button(page, 'Create an account').click();
    await fillAccount(page, ' Owner@Example.com ');
    await button(page, 'Sign up').click();

    // Three taps to the first photo.
    await button(page, 'Start session').click();
    await button(page, 'Start').click();
    await takePhotos(page, 3);
    await button(page, 'Done').click();
    await expect(shown(page, 'All 3 photos uploaded')).toBeVisible();
    const url = await shareSession(page, '1 day');

    const client = await otherBrowser();
    await client.goto(url);
    await expect(client.getByRole('heading')).toContainText('Boulder');
    await expectLoadedImages(client, 3);
    await client.close();

    guard.allow(/ERR_CONNECTION_(REFUSED|RESET)|ERR_EMPTY_RESPONSE/);
    await server.kill();
    server = await startServerProcess({
      env: { ...env, PORT: String(server.port) },
    });

    const laterClient = await otherBrowser();
    await laterClient.goto(url);
    await expectLoadedImages(laterClient, 3);
    await page.reload();
    await expect(tiles(page, 'uploaded')).toHaveCount(3);
    await expectLoadedImages(page, 3);

    // Two taps from a cold start, while the session is active.
    await page.goto(server.url);
    await tab(page, 'Camera').click();
    await takePhotos(page, 1, 3);
    await button(page, 'Done').click();
    await expect(field(page, 'Address')).toHaveValue(/Boulder/);
    await expect(shown(page, 'All 4 photos uploaded')).toBeVisible();
  } finally {
    await server.stop();
    await remove();
  }
});
