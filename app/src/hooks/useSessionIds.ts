import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import type { SessionFilter } from '../sync/views';
import { useLive } from './useLive';
import { useWorkspace } from './useWorkspace';

const neverHear = () => () => {};

export const useSessionIds = (filter: SessionFilter) => {
  const { sessions } = useWorkspace();
  const inFront = useIsFocused();
  const ids = useMemo(() => sessions.ids(filter), [sessions, filter]);
  // A search left open under a session would otherwise run again at each keystroke in its notes.
  return useLive(
    useMemo(
      () => (inFront ? ids : { ...ids, subscribe: neverHear }),
      [ids, inFront],
    ),
  );
};
