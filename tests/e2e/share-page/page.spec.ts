import { statSync } from 'node:fs';
import { messages } from '@work-photos/shared/messages';
import { LAN_HOST } from '../../support/browser';
import { startServerWithLinks } from '../../support/links';
import { accessibilityProblems } from '../accessibilityProblems';
import { expect, test } from '../fixtures';
import { lightbox, shareMixedPhotos, tile } from './sharedPhotos';

const longTitle = `Église ${'W'.repeat(50)} ${'roof and gutters '.repeat(3)}`;

for (const [width, count] of [
  [320, 7],
  [390, 2],
  [820, 1],
  [1440, 14],
]) {
  test(`${count} photos at ${width} px are uncropped, in even rows, and nothing shifts`, async ({
    page,
    server,
  }) => {
    const { link, photos } = await shareMixedPhotos(server, count, longTitle);
    await page.setViewportSize({ width, height: 900 });
    // Photos and fonts arrive only after the page has been painted without them.
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(/\/shared\/|woff2$/, (route) =>
      released.then(() => route.continue()),
    );
    const boxes = () =>
      page
        .locator('h1, header a, main img')
        .evaluateAll((all) =>
          all.map((element) => element.getBoundingClientRect().toJSON()),
        );
    await page.goto(link.url, { waitUntil: 'domcontentloaded' });
    const before = await boxes();
    release();
    await page.waitForLoadState('networkidle');
    expect(await boxes()).toEqual(before);

    const tiles = before.slice(2);
    expect(tiles).toHaveLength(count);
    tiles.forEach((box, index) => {
      const photo = photos[index];
      expect(box.width / box.height).toBeCloseTo(photo.width / photo.height, 1);
      const rowStart = tiles.find(({ top }) => top === box.top);
      expect(Math.abs(box.height - rowStart.height)).toBeLessThan(1);
    });
    expect(await page.evaluate('document.body.scrollWidth')).toBe(width);
  });
}

test('the title is in Signika from the first paint of a first visit', async ({
  page,
  server,
}) => {
  const { link } = await shareMixedPhotos(server, 1, 'Église & Łódź');
  await page.goto(link.url);
  const devtools = await page.context().newCDPSession(page);
  const { root } = await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const { fonts } = await devtools.send(
    'CSS.getPlatformFontsForNode',
    await devtools.send('DOM.querySelector', {
      nodeId: root.nodeId,
      selector: 'h1',
    }),
  );
  expect(fonts).not.toEqual([]);
  for (const { familyName } of fonts) expect(familyName).toContain('Signika');
});

test('works without JavaScript', async ({ otherBrowser, server }) => {
  const { link } = await shareMixedPhotos(server, 3);
  const page = await otherBrowser({ javaScriptEnabled: false });
  await page.goto(link.url);
  await expect(page.getByRole('heading')).toHaveText('Roof at Mill Lane');
  await expect(page.getByText('Cracked <flue>')).toBeVisible();
  await expect(page.getByText(/^ZIP · \d+ kB$/)).toBeVisible();

  const downloading = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download all' }).click();
  const zip = await downloading;
  expect(zip.suggestedFilename()).toBe('Roof at Mill Lane 2024-05-14.zip');
  expect(statSync(await zip.path()).size).toBeGreaterThan(1000);

  const opening = page.waitForResponse(/\/original$/);
  await tile(page, 2).click();
  expect((await opening).headers()['content-type']).toBe('image/jpeg');
});

test('works over plain HTTP on a LAN, where the browser withholds its secure features', async ({
  browser,
  server,
}) => {
  const { link } = await shareMixedPhotos(server, 2);
  const page = await browser.newPage();
  await page.goto(link.url.replace(new URL(link.url).hostname, LAN_HOST));
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await expect(tile(page, 1)).toHaveJSProperty('naturalWidth', 1200);
  await tile(page, 1).click();
  await expect(lightbox(page)).toContainText('1 / 2');
  await page.close();
});

test('past 500 photos, scrolling and the lightbox both bring in the rest', async ({
  page,
}) => {
  const server = await startServerWithLinks([1030]);
  await page.goto(server.links[0].url);
  const images = page.locator('main img');
  await expect(images).toHaveCount(500);
  await page.getByRole('link', { name: 'More photos' }).focus();
  await expect(images).toHaveCount(1000);

  // Tapped with no scrolling, so that only the lightbox can ask for the last page.
  await tile(page, 1000).dispatchEvent('click');
  await expect(lightbox(page)).toContainText('1,000 / 1,030');
  await lightbox(page).getByRole('button', { name: 'Next' }).click();
  await expect(lightbox(page)).toContainText('1,001 / 1,030');
  await expect(images).toHaveCount(1030);
  await expect(page.getByText('More photos')).toHaveCount(0);
  await page.close();
  await server.stop();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in the ${colorScheme} theme`, async ({
    page,
    server,
    guard,
  }) => {
    const { link, owner } = await shareMixedPhotos(server, 7);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto(link.url);
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(17, 21, 22)' : 'rgb(255, 255, 255)',
    );
    expect(await accessibilityProblems(page)).toEqual([]);

    await tile(page, 2).tap();
    await expect(lightbox(page)).toHaveCSS('opacity', '1');
    await expect(page.locator('.yarl__container')).toHaveCSS(
      'background-color',
      'rgb(0, 0, 0)',
    );
    expect(await accessibilityProblems(page)).toEqual([]);

    guard.allow(/status of 410/);
    await owner.post(`/links/${link.id}/revoke`);
    await page.reload();
    await expect(page.getByRole('heading')).toHaveText(
      messages.linkUnavailable,
    );
    expect(await accessibilityProblems(page)).toEqual([]);
  });
}
