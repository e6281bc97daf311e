import { useEffect, useState } from 'react';
import { messageOf } from '../api/failures';
import { useOnline } from './useOnline';

/** Asks for a value now, and again when the connection changes. `load` must keep its identity. */
export const useLoaded = <Value>(load: () => Promise<Value>) => {
  const online = useOnline();
  const [round, setRound] = useState(0);
  const [value, setValue] = useState<Value | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    let wanted = true;
    load().then(
      (loaded) => {
        if (!wanted) return;
        setValue(loaded);
        setError(null);
      },
      (failure: unknown) => wanted && setError(messageOf(failure)),
    );
    return () => {
      wanted = false;
    };
  }, [load, online, round]);

  return {
    value,
    error,
    setValue,
    reload: () => setRound((count) => count + 1),
  };
};
