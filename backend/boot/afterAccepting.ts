import type { Server } from 'node:net';
import { setImmediate as endOfTurn } from 'node:timers/promises';

// So that an endless stream of connections cannot hold requests for ever.
const MOST_TURNS = 64;

/**
 * Node accepts one connection in each turn of its event loop, so a new client of a busy
 * server would wait for seconds. Work given here starts once no connection is waiting.
 */
export const afterAccepting = (server: Server) => {
  let accepted = false;
  let accepting: Promise<void> | undefined;

  const acceptAll = async () => {
    // The rest of this turn, which has had its connection.
    await endOfTurn();
    for (let turn = 0; accepted && turn < MOST_TURNS; turn += 1) {
      accepted = false;
      await endOfTurn();
    }
    accepting = undefined;
  };

  server.on('connection', () => {
    accepted = true;
    accepting ??= acceptAll();
  });

  return (work: () => void) => (accepting ? void accepting.then(work) : work());
};
