import { SECOND } from '@work-photos/shared/durations';

const NAME = 'work-photos-instance';
// A tab that the browser has frozen cannot let go.
const PATIENCE = 10 * SECOND;
const HANDOVER_WITHOUT_LOCKS = 0.3 * SECOND;

const pause = (delayMs: number) =>
  new Promise((resolve) => setTimeout(resolve, delayMs));

const holdLock = async (hold: () => Promise<void>) => {
  // Over plain HTTP there are no locks, and no camera either: the older tab only gets a moment.
  if (!isSecureContext) return pause(HANDOVER_WITHOUT_LOCKS).then(hold);
  const signal = AbortSignal.timeout(PATIENCE);
  let held = false;
  await navigator.locks
    .request(NAME, { signal }, () => {
      held = true;
      return hold();
    })
    .catch(async () => {
      if (!held) await navigator.locks.request(NAME, { steal: true }, hold);
    });
};

/** Resolves when this tab alone may run the engine. `onLost` runs when a newer tab claims it. */
export const claimInstance = (onLost: () => Promise<void>) =>
  new Promise<void>((resolve) => {
    const channel = new BroadcastChannel(NAME);
    const superseded = new Promise((heard) => (channel.onmessage = heard));
    channel.postMessage('claim');
    holdLock(async () => {
      resolve();
      // The pause lets the caller start before it can be told to stop.
      await Promise.all([superseded, pause(0)]);
      channel.close();
      await onLost();
    }).catch(() => {
      // The lock was taken from this tab, which hears the claim when it wakes.
    });
  });
