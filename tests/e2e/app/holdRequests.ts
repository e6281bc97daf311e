import type { Page } from '@playwright/test';

/** Keeps matching requests from the server, as a slow network would, until `release`. */
export const holdRequests = async (page: Page, method: string, url: RegExp) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  let count = 0;
  await page.route(url, async (route) => {
    if (route.request().method() === method) {
      count += 1;
      await released;
    }
    await route.fallback();
  });
  return { release, held: () => count };
};

export const uploadUrl = /\/sessions\/[\w-]+\/photos$/;
export const sessionUrl = /\/sessions\/[\w-]+$/;
