import { atom } from 'jotai';
import type { Live } from '../sync/contract';

/** Follows one of the engine's values for as long as something reads it. */
export const liveAtom = <Value>(live: Live<Value>) => {
  const changes = atom(0);
  changes.onMount = (set) => {
    const reread = () => set((count) => count + 1);
    reread();
    return live.subscribe(reread);
  };
  return atom((get) => {
    get(changes);
    return live.get();
  });
};
