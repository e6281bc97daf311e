import { expect, test } from '../fixtures';
import { lightbox, shareMixedPhotos, sizesShown, tile } from './sharedPhotos';

/** Puts fingers down at `from` and moves them to `to`, given as x positions. */
const slideFingers = async (page, from: number[], to: number[]) => {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, xs) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ x, y: 400, id })),
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 8; step += 1)
    await touch(
      'touchMove',
      from.map((x, finger) => x + ((to[finger] - x) * step) / 8),
    );
  await touch('touchEnd', []);
};

test('is loaded only after the first photos', async ({ page, server }) => {
  const { link } = await shareMixedPhotos(server, 5);
  const arrived = new Set();
  let arrivedBeforeLightbox;
  page.on('response', (response) => {
    const [, folder, , photoId] = new URL(response.url()).pathname.split('/');
    if (folder === 'shared') arrived.add(photoId);
  });
  page.on('request', (request) => {
    if (request.url().includes('Lightbox'))
      arrivedBeforeLightbox ??= arrived.size;
  });
  await page.goto(link.url);
  await expect.poll(() => arrivedBeforeLightbox).toBe(5);
});

test('shows the thumbnail at once, then the preview, and the original on a pinch', async ({
  page,
  server,
}) => {
  const { link, photos } = await shareMixedPhotos(server, 5);
  await page.goto(link.url, { waitUntil: 'networkidle' });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const asked = new Set();
  await page.route(/\/(preview|original)$/, async (route) => {
    asked.add(route.request().url().split('/').slice(-2).join('/'));
    await released;
    await route.continue();
  });

  await tile(page, 1).tap();
  await expect.poll(() => sizesShown(page)).toEqual(['thumbnail']);
  await expect.poll(() => [...asked]).toEqual([`${photos[0].id}/preview`]);
  release();
  await expect.poll(() => sizesShown(page)).toEqual(['thumbnail', 'preview']);
  await expect.poll(() => [...asked].at(-1)).toBe(`${photos[1].id}/preview`);

  await slideFingers(page, [170, 220], [60, 330]);
  await expect.poll(() => sizesShown(page)).toContain('original');
});

test('moves by swipe and by keys, with the counter, caption and time', async ({
  page,
  server,
}) => {
  const { link } = await shareMixedPhotos(server, 3);
  await page.goto(link.url);
  await tile(page, 1).tap();
  await expect(lightbox(page)).toContainText('1 / 3');
  await expect(lightbox(page)).toHaveCSS('opacity', '1');

  await slideFingers(page, [320], [40]);
  await expect(lightbox(page)).toContainText('2 / 3');
  await expect(lightbox(page)).toContainText('Cracked <flue>');
  await expect(lightbox(page)).toContainText('Tue, May 14, 2024 · 9:01 AM');

  await page.keyboard.press('ArrowRight');
  await expect(lightbox(page)).toContainText('3 / 3');
  await expect(lightbox(page)).not.toContainText('Cracked');
  await page.keyboard.press('Escape');
  await expect(lightbox(page)).toBeHidden();
  expect(page.url()).toBe(link.url);
});

test('a long caption can be read to its end', async ({ page, server }) => {
  const { link, owner, photos } = await shareMixedPhotos(server, 1);
  const caption = 'Water damage behind the panel. '.repeat(16).trim();
  const updatedAt = new Date().toISOString();
  await owner.patch(`/photos/${photos[0].id}`, { caption, updatedAt });
  await page.goto(link.url);
  await tile(page, 1).tap();
  const text = lightbox(page).getByText(caption);
  const hiddenHeight = () =>
    text.evaluate((element) => element.scrollHeight - element.clientHeight);
  expect(await hiddenHeight()).toBeGreaterThan(0);
  await lightbox(page).getByRole('button', { name: 'More' }).tap();
  await expect.poll(hiddenHeight).toBe(0);
  await expect(text).toBeInViewport({ ratio: 1 });
});

test('downloads the photo in view', async ({ page, server }) => {
  const { link } = await shareMixedPhotos(server, 2);
  await page.goto(link.url);
  await tile(page, 2).tap();
  const downloading = page.waitForEvent('download');
  await lightbox(page).getByRole('button', { name: 'Download' }).tap();
  expect((await downloading).suggestedFilename()).toBe(
    'Roof at Mill Lane 0002 2024-05-14 09.01.00.jpg',
  );
});

test('Back and Close both return to the same place on the page, as one visit', async ({
  page,
  server,
}) => {
  const { link, owner } = await shareMixedPhotos(server, 20);
  await page.goto(link.url);
  await tile(page, 18).scrollIntoViewIfNeeded();
  const scrolled = await page.evaluate('scrollY');
  expect(scrolled).toBeGreaterThan(0);

  for (const close of [
    () => page.goBack(),
    () => lightbox(page).getByRole('button', { name: 'Close' }).tap(),
  ]) {
    await tile(page, 18).tap();
    await expect(lightbox(page)).toContainText('18 / 20');
    await page.keyboard.press('ArrowRight');
    await expect(lightbox(page)).toContainText('19 / 20');
    await close();
    await expect(lightbox(page)).toBeHidden();
    expect(await page.evaluate('scrollY')).toBe(scrolled);
  }
  expect((await owner.get('/links')).body.links[0].viewCount).toBe(1);
});
