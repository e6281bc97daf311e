import { limits } from '../limits';
import type { Coordinates } from '../schemas/service';

const EARTH_RADIUS_METRES = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const metresBetween = (a: Coordinates, b: Coordinates) => {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

export const isSameSite = (a: Coordinates, b: Coordinates) =>
  metresBetween(a, b) <= limits.sameSiteMetres;

export const isApproximate = ({ accuracy }: { accuracy: number | null }) =>
  accuracy !== null && accuracy > limits.exactFixMetres;
