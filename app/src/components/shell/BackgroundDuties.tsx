import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { findSite } from '../../atoms/findSite';
import { lastSiteAtom } from '../../atoms/lastSiteAtom';
import { keepAwake } from '../../device/keepAwake';
import { useLive } from '../../hooks/useLive';
import { useOnOpen } from '../../hooks/useOnOpen';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Keeps the screen on during uploads, and has the address ready before Start session is tapped. */
export const BackgroundDuties = () => {
  const { sessions, unsent } = useWorkspace();
  const { uploading } = useLive(unsent);
  const setLastSite = useSetAtom(lastSiteAtom);

  useEffect(() => (uploading ? keepAwake() : undefined), [uploading]);
  useOnOpen(() => void findSite(sessions, { ask: false }).then(setLastSite));
  return null;
};
