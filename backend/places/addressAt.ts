import { metresBetween } from '@work-photos/shared/rules/location';
import type { Coordinates } from '@work-photos/shared/schemas/service';
import { loadPlaces, type CountryPlaces } from './loadPlaces';

const IN_PLACE_METRES = 5_000;
const NEAR_METRES = 50_000;
// No place further north or south than this can be near.
const NEAR_DEGREES = 0.5;

const loadAtlas = () =>
  Promise.all([loadPlaces(), import('@rapideditor/country-coder')]);

let atlas: ReturnType<typeof loadAtlas> | null = null;

const nearestPlace = (places: CountryPlaces, fix: Coordinates) => {
  let nearest = { index: -1, metres: Infinity };
  places.lats.forEach((lat, index) => {
    if (Math.abs(lat - fix.lat) > NEAR_DEGREES) return;
    const metres = metresBetween(fix, { lat, lng: places.lngs[index] ?? NaN });
    if (metres < nearest.metres) nearest = { index, metres };
  });
  const { index, metres } = nearest;
  return { name: places.names[index], region: places.regions[index], metres };
};

/** Names the town or district of a fix. The data is loaded at the first question. */
export const addressAt = async (fix: Coordinates) => {
  atlas ??= loadAtlas().catch((error: unknown) => {
    atlas = null;
    throw error;
  });
  const [byCountry, { iso1A2Codes }] = await atlas;

  // The nearest place may lie across a border. A territory comes before its state.
  const places = iso1A2Codes([fix.lng, fix.lat])
    .map((code) => byCountry.get(code))
    .find(Boolean);
  if (!places) return null;
  const { name, region, metres } = nearestPlace(places, fix);
  if (metres > NEAR_METRES) return null;
  const place = region && region !== name ? `${name}, ${region}` : `${name}`;
  return metres > IN_PLACE_METRES ? `Near ${place}` : place;
};
