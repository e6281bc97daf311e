import { MINUTE, SECOND } from '@work-photos/shared/durations';
import { isSameSite } from '@work-photos/shared/rules/location';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { findSite } from '../atoms/findSite';
import { lastSiteAtom, type Site } from '../atoms/lastSiteAtom';
import { useWorkspace } from './useWorkspace';

// An older fix may be from the last job.
const STILL_HERE = MINUTE;
// On a weak signal the user is asked to type, rather than wait for the server.
const ADDRESS_PATIENCE = 4 * SECOND;

/** Where the user stands: the fix from the app's opening at once, then a fresh one. */
export const useSite = () => {
  const { sessions } = useWorkspace();
  const lastSite = useAtomValue(lastSiteAtom);
  const [early] = useState(() =>
    lastSite && Date.now() - lastSite.foundAt < STILL_HERE ? lastSite : null,
  );
  const [site, setSite] = useState(early);
  const [searching, setSearching] = useState(true);

  useEffect(() => {
    // The early address stands in for a fresh one, but only at the same site.
    const completed = (fresh: Site) =>
      early && !fresh.address && isSameSite(early.fix, fresh.fix)
        ? { ...fresh, address: early.address }
        : fresh;
    void findSite(sessions, {
      ask: true,
      onFix: (fresh) => setSite(completed(fresh)),
    }).then((found) => {
      setSite(found ? completed(found) : early);
      setSearching(false);
    });
  }, [sessions, early]);

  const hasFix = site !== null;
  useEffect(() => {
    if (!hasFix) return;
    const timer = setTimeout(() => setSearching(false), ADDRESS_PATIENCE);
    return () => clearTimeout(timer);
  }, [hasFix]);

  return { site, searching };
};
