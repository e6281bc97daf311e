import type { Page } from '@playwright/test';
import { tinyJpeg } from '../../support/jpegs';
import { shareSession } from '../../support/links';
import { at } from '../../support/records';
import type { ServerProcess } from '../../support/serverProcess';

const shapes = [
  [1200, 900],
  [900, 1200],
  [1200, 900],
  [2000, 500],
  [900, 1200],
];

/** A link to landscapes, portraits and panoramas, a minute apart. The second has a caption. */
export const shareMixedPhotos = async (
  server: ServerProcess,
  count: number,
  title = 'Roof at Mill Lane',
) => {
  const owner = await server.signUp();
  const uploads = Array.from({ length: count }, async (_, index) => ({
    photo: await tinyJpeg(index, ...shapes[index % shapes.length]),
    takenAt: at(index * 60),
    caption: index === 1 ? 'Cracked <flue>' : '',
  }));
  const shared = await shareSession(owner, await Promise.all(uploads), {
    title,
  });
  return { owner, ...shared };
};

export const tile = (page: Page, number: number) =>
  page.locator('main').getByAltText(`Photo ${number}`, { exact: true });

export const lightbox = (page: Page) =>
  page.getByRole('dialog', { name: 'Photo viewer' });

/** The sizes of the photo in view that have loaded. */
export const sizesShown = (page: Page) =>
  page
    .locator('.yarl__slide_current img')
    .evaluateAll((images) =>
      images
        .filter((image) => image.complete && image.naturalWidth)
        .map((image) => image.src.split('/').at(-1)),
    );
