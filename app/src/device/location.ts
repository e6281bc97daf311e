import { SECOND } from '@work-photos/shared/durations';
import * as Location from 'expo-location';
import { withTimeLimit } from './withTimeLimit';

const FIX_LIMIT = 10 * SECOND;
// Indoors a fresh fix may never come. One this recent is still from the same site.
const RECENT = 60 * SECOND;

const findFix = async (ask: boolean) => {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  const options = {
    accuracy: Location.Accuracy.High,
    // Android would otherwise offer to turn location on, even when no one asked.
    mayShowUserSettingsDialog: ask,
    // A browser would otherwise answer with a fix of any age.
    maximumAge: 0,
  };
  const fresh = Location.getCurrentPositionAsync(options).catch(() => null);
  return (
    (await withTimeLimit(fresh, FIX_LIMIT)) ??
    Location.getLastKnownPositionAsync({ maxAge: RECENT })
  );
};

/** Null when location is refused, switched off or too slow. The limit starts after any prompt. */
export const locate = async ({ ask }: { ask: boolean }) => {
  const fix = await findFix(ask).catch(() => null);
  if (!fix) return null;
  const { latitude: lat, longitude: lng, accuracy } = fix.coords;
  return { lat, lng, accuracy };
};
