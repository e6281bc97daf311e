import { systemClock } from './systemClock';

/** Resolves to null when the work has not settled in time. The work itself goes on. */
export const withTimeLimit = <Result>(work: Promise<Result>, limitMs: number) =>
  new Promise<Result | null>((resolve, reject) => {
    const cancel = systemClock.after(limitMs, () => resolve(null));
    void work.then(resolve, reject).finally(cancel);
  });
