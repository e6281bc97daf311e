import { useEffect, useEffectEvent } from 'react';
import { device } from '../device/device';

/** Calls back on mounting, and each time that the app returns to the front. */
export const useOnOpen = (callback: (first: boolean) => void) => {
  const opened = useEffectEvent(callback);
  useEffect(() => {
    opened(true);
    return device.foreground.subscribe(() => {
      if (device.foreground.get()) opened(false);
    });
  }, []);
};
