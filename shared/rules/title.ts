import { cutText } from '../format/cutText';
import { limits } from '../limits';

interface Place {
  address: string;
  lat: number | null;
  lng: number | null;
}

/** A session's title until the user types one. */
export const derivedTitle = ({ address, lat, lng }: Place) => {
  if (address) return cutText(address, limits.titleLength).trim();
  return lat === null || lng === null
    ? 'Untitled session'
    : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
};
