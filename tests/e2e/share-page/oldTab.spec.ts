import { statSync, writeFileSync } from 'node:fs';
import { HOUR } from '@work-photos/shared/durations';
import { messages } from '@work-photos/shared/messages';
import { builtCommand, startServerProcess } from '../../support/serverProcess';
import { expect, test } from '../fixtures';
import { shareMixedPhotos, sizesShown, tile } from './sharedPhotos';

/** A server whose clock runs ahead by the milliseconds written in a file. */
const startServerAheadBy = (file: string) => {
  const clock = `
    import { readFileSync } from 'node:fs';
    const { now } = Date;
    Date.now = () => now() + Number(readFileSync(${JSON.stringify(file)}, 'utf8'));`;
  writeFileSync(file, '0');
  const module = `data:text/javascript,${encodeURIComponent(clock)}`;
  return startServerProcess({ command: builtCommand('--import', module) });
};

test('a tab left open past the hour still shows and downloads everything', async ({
  page,
  guard,
}, testInfo) => {
  guard.allow(/status of 410/);
  const aheadBy = testInfo.outputPath('ahead-by');
  const server = await startServerAheadBy(aheadBy);
  const { link } = await shareMixedPhotos(server, 66);
  await page.goto(link.url, { waitUntil: 'networkidle' });
  await expect(tile(page, 66)).toHaveJSProperty('naturalWidth', 0);

  writeFileSync(aheadBy, String(2 * HOUR));
  await tile(page, 66).scrollIntoViewIfNeeded();
  await expect(tile(page, 66)).toHaveJSProperty('naturalWidth', 400);

  writeFileSync(aheadBy, String(4 * HOUR));
  await tile(page, 66).tap();
  await expect.poll(() => sizesShown(page)).toEqual(['thumbnail', 'preview']);
  await page.goBack();

  const downloading = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download all' }).tap();
  const zip = await (await downloading).path();
  expect(statSync(zip).size).toBeGreaterThan(66_000);
  await page.close();
  await server.stop();
});

test('a photo that failed with no signal arrives when the signal is back', async ({
  page,
  context,
  server,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const { link } = await shareMixedPhotos(server, 5);
  await page.goto(link.url, { waitUntil: 'networkidle' });
  await context.setOffline(true);
  const failed = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/pass'),
  );
  await tile(page, 1).tap();
  await failed;
  await context.setOffline(false);
  await expect.poll(() => sizesShown(page)).toEqual(['thumbnail', 'preview']);
});

test('an open tab turns into the unavailable page once its link is revoked', async ({
  page,
  server,
  guard,
}) => {
  guard.allow(/status of 410/);
  const { link, owner } = await shareMixedPhotos(server, 5);
  await page.goto(link.url, { waitUntil: 'networkidle' });
  await owner.post(`/links/${link.id}/revoke`);
  await tile(page, 1).tap();
  await expect(page.getByRole('heading')).toHaveText(messages.linkUnavailable);
  await expect(page.locator('img')).toHaveCount(0);
});
