import {
  addPhotos,
  button,
  goOffline,
  goOnline,
  offlineErrors,
  shown,
  takePhotos,
  tiles,
} from './actions';
import { expect, test } from './appTest';
import { holdRequests, uploadUrl } from './holdRequests';

test('an upload that a proxy refuses names its cause, and Retry sends it', async ({
  page,
  visitSession,
  guard,
}) => {
  guard.allow(/status of 413/);
  await visitSession(page);
  await page.route(uploadUrl, (route) =>
    route.fulfill({ status: 413, body: 'Too large' }),
  );
  await addPhotos(page, 2);
  await expect(shown(page, /^2 (waiting|failed): .*large/)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry all').click();
  await expect(shown(page, 'All 2 photos uploaded')).toBeVisible();
});

test('photos for a session deleted elsewhere can be moved to a new one', async ({
  page,
  account,
  session,
  visitSession,
  guard,
}) => {
  guard.allow(offlineErrors, /status of (404|410)/);
  await visitSession(page);
  await goOffline(page);
  await addPhotos(page, 2);
  await button(page, 'Back').click();
  await account.delete(`/sessions/${session.id}`);
  await goOnline(page);
  await expect(shown(page, /still has 2 photos/)).toBeVisible();
  await button(page, 'Move to a new session').click();
  await expect(tiles(page, 'uploaded')).toHaveCount(2);
});

test('the screen stays awake only while photos upload', async ({
  page,
  visitSession,
}) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => {
      document.body.dataset.awake = 'yes';
      const release = async () => void (document.body.dataset.awake = 'no');
      return { release } as WakeLockSentinel;
    };
  });
  await visitSession(page);
  const uploads = await holdRequests(page, 'POST', uploadUrl);
  await button(page, 'Add photos').click();
  await takePhotos(page, 1);
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'yes');
  uploads.release();
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'no');
});

test('after its last attempt a photo shows as failed, with Retry', async ({
  page,
  visitSession,
  guard,
}) => {
  guard.allow(/status of 413/);
  await page.clock.install();
  await visitSession(page);
  await page.route(uploadUrl, (route) =>
    route.fulfill({ status: 413, body: 'Too large' }),
  );
  await button(page, 'Add photos').click();
  await takePhotos(page, 1);
  await expect(async () => {
    await page.clock.fastForward('10:00');
    await expect(tiles(page, 'failed')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await tiles(page, 'failed').click();
  await expect(shown(page, /^1 failed: .*large/)).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await button(page, 'Back').click();
  await expect(tiles(page, 'uploaded')).toBeVisible();
});
