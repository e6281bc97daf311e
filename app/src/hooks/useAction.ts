import { useRef, useState } from 'react';
import { messageOf } from '../api/failures';

/** Runs one piece of work at a time, so that a double tap acts once, and keeps its failure to show. */
export const useAction = () => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const run = (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    void work()
      .catch((failure: unknown) => setError(messageOf(failure)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };

  return { run, busy, error };
};
