import { limits } from '../limits';

interface Place {
  address: string;
  lat: number | null;
  lng: number | null;
}

/** Cuts to a length in UTF-16 units without splitting an emoji's surrogate pair. */
export const cutText = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');

/** A session's title until the user types one. */
export const derivedTitle = ({ address, lat, lng }: Place) => {
  if (address) return cutText(address, limits.titleLength).trim();
  return lat === null || lng === null
    ? 'Untitled session'
    : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
};
