import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 16 * 1024;

/** One direction of a link: every connection shares its bandwidth. */
const createWire = (bitsPerSecond, delayMs) => {
  let freeAt = 0;
  return async (from, to) => {
    let delivered = Promise.resolve();
    for await (const chunk of from.iterator({ destroyOnReturn: false })) {
      for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        freeAt =
          Math.max(freeAt, performance.now()) +
          (packet.length * 8000) / bitsPerSecond;
        const arrivesAt = freeAt + delayMs;
        delivered = delivered.then(async () => {
          await sleep(Math.max(0, arrivesAt - performance.now()));
          to.write(packet);
        });
        // Reading a little ahead keeps late timers from idling the wire.
        const backlogMs = freeAt - performance.now();
        if (backlogMs > 50) await sleep(backlogMs - 50);
      }
    }
    await delivered;
    to.end();
  };
};

/** A slow link to a server on loopback. `latencyMs` is the round trip. */
export const startThrottledProxy = async (
  serverUrl,
  { upBitsPerSecond = Infinity, downBitsPerSecond = Infinity, latencyMs = 0 },
) => {
  const up = createWire(upBitsPerSecond, latencyMs / 2);
  const down = createWire(downBitsPerSecond, latencyMs / 2);
  const sockets = new Set();
  const proxy = createServer(
    { allowHalfOpen: true, noDelay: true },
    (client) => {
      const server = connect({
        host: '127.0.0.1',
        port: Number(new URL(serverUrl).port),
        allowHalfOpen: true,
        noDelay: true,
      });
      const cut = () => [client, server].forEach((socket) => socket.destroy());
      for (const socket of [client, server]) {
        sockets.add(socket);
        socket.on('error', cut).on('close', () => sockets.delete(socket));
      }
      Promise.all([up(client, server), down(server, client)]).catch(cut);
    },
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(proxy.close(), 'close');
    },
  };
};
