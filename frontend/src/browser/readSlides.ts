export interface PhotoSlide {
  id: string;
  /** The tile's own thumbnail, which the browser already holds. */
  src: string;
  alt: string;
  width: number;
  height: number;
  caption: string;
  time: string;
  download: string;
}

export const photoIdOf = (tile: HTMLAnchorElement) =>
  tile.pathname.slice(tile.pathname.lastIndexOf('/') + 1);

/** The page's markup is the lightbox's only data, so no photo is described twice. */
export const readSlides = (rows: HTMLElement) =>
  Array.from(rows.querySelectorAll('a'), (tile): PhotoSlide => {
    const attribute = (name: string) =>
      tile.firstElementChild?.getAttribute(name) ?? '';
    return {
      id: photoIdOf(tile),
      src: attribute('src'),
      alt: tile.textContent || attribute('alt'),
      width: Number(attribute('width')),
      height: Number(attribute('height')),
      caption: tile.textContent,
      time: tile.dataset.time ?? '',
      download: `${tile.href}?download`,
    };
  });
