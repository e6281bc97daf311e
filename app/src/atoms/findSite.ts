import { locate } from '../device/location';
import type { SessionActions } from '../sync/contract';
import type { Site } from './lastSiteAtom';

/** Reports the fix as soon as there is one, and gives it again with its address. */
export const findSite = async (
  sessions: SessionActions,
  { ask, onFix }: { ask: boolean; onFix?: (site: Site) => void },
): Promise<Site | null> => {
  const fix = await locate({ ask });
  if (!fix) return null;
  const site = { fix, address: null, foundAt: Date.now() };
  onFix?.(site);
  return {
    ...site,
    address: await sessions.addressAt({ lat: fix.lat, lng: fix.lng }),
  };
};
