import type { Clock } from './ports';

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
