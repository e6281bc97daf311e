import { MINUTE } from '@work-photos/shared/durations';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { lastSiteAtom } from '../atoms/lastSiteAtom';
import { findSite } from './findSite';
import { useWorkspace } from './useWorkspace';

// An older fix may be from the last job.
const STILL_HERE = MINUTE;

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
    void findSite(sessions, {
      ask: true,
      // The early address stays on show until the fresh one is known.
      onFix: (fresh) => setSite({ ...fresh, address: early?.address ?? null }),
    }).then((found) => {
      setSite(found ?? early);
      setSearching(false);
    });
  }, [sessions, early]);

  return { site, searching };
};
