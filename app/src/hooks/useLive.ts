import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { liveAtom } from '../atoms/liveAtom';
import type { Live } from '../sync/contract';

/** `live` must keep its identity between renders. */
export const useLive = <Value>(live: Live<Value>) =>
  useAtomValue(useMemo(() => liveAtom(live), [live]));
