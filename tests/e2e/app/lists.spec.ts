import type { Locator } from '@playwright/test';
import { createSession } from '../../support/records';
import { startSeededServer } from '../../support/seededServer';
import { seedPhotos, seedSessions } from '../../support/seeding';
import {
  button,
  card,
  field,
  openSession,
  shown,
  signIn,
  tiles,
} from './actions';
import { expect, SITE, test } from './appTest';

const scrollToEnd = (item: Locator) =>
  item.evaluate((element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto')
      scroller = scroller.parentElement!;
    scroller.scrollTop = scroller.scrollHeight;
  });

test('5,000 sessions and 2,000 photos mount only what is near the screen', async ({
  page,
}) => {
  const server = await startSeededServer(async (account) => {
    const session = await createSession(account, { title: 'Big job' });
    return async (services) => {
      await seedSessions(services, account.userId, 5000);
      await seedPhotos(services, session, 2000);
    };
  });
  try {
    const mountedCards = page.locator('[role=link]');
    const mountedTiles = page.locator('[aria-label^="Photo "]');

    await signIn(page, server.owner.email, server.url);
    await openSession(page, 'Big job');
    await expect(async () => {
      await scrollToEnd(tiles(page).first());
      await expect(button(page, 'Photo 2000, uploaded')).toBeInViewport({
        timeout: 1000,
      });
    }).toPass();
    await button(page, 'Photo 2000, uploaded').click();
    await expect(shown(page, '2000 of 2000')).toBeVisible();
    await field(page, 'Caption').fill('Changed while the grid is hidden');
    expect(await mountedTiles.count()).toBeLessThan(100);
    expect(await mountedCards.count()).toBeLessThan(50);
    await button(page, 'Back').click();
    await expect(button(page, /^Photo 2000,/)).toBeInViewport();

    await button(page, 'Back').click();
    await expect(async () => {
      await scrollToEnd(page.getByRole('link').first());
      await expect(card(page, '5000 Mill Lane')).toBeInViewport({
        timeout: 1000,
      });
    }).toPass();
    expect(await mountedCards.count()).toBeLessThan(50);
    await field(page, 'Search sessions').fill('mill 1');
    await expect(card(page, 'Big job')).toBeInViewport();
  } finally {
    await page.close();
    await server.stop();
  }
});

test("the date range goes by the site's own day", async ({ page, account }) => {
  // Still the 14th in Denver.
  await createSession(account, {
    address: SITE,
    startedAt: '2024-05-15T02:00:00Z',
  });
  await createSession(account, {
    address: 'Next day',
    startedAt: '2024-05-15T16:00:00Z',
  });
  await signIn(page, account.email);
  await button(page, 'Filter by date').click();
  await page.getByLabel('From').fill('2024-05-14');
  await page.getByLabel('To', { exact: true }).fill('2024-05-14');
  await button(page, 'Show sessions').click();
  await expect(page.getByRole('link')).toHaveText([/Mill Lane.*May 14, 2024/]);
  await button(page, 'Clear dates').click();
  await expect(page.getByRole('link')).toHaveCount(2);
});

test('"Last month" takes the whole of that month and no more', async ({
  page,
  account,
}) => {
  for (const day of ['2024-01-31', '2024-02-01', '2024-02-29', '2024-03-01'])
    await createSession(account, {
      address: `Job of ${day}`,
      startedAt: `${day}T18:00:00Z`,
    });
  await page.clock.setSystemTime('2024-03-15T12:00:00Z');
  await signIn(page, account.email);
  await button(page, 'Filter by date').click();
  await button(page, 'Last month').click();
  await expect(page.getByRole('link')).toHaveCount(2);
  await expect(card(page, '2024-02-01')).toBeVisible();
  await expect(card(page, '2024-02-29')).toBeVisible();
});
