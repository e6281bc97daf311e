import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR, MINUTE, SECOND } from '@work-photos/shared/durations';
import type { Express } from 'express';
import type { Settings } from '../config/settings';
import { StartFailure } from '../config/StartFailure';
import { rootCause } from '../db/rootCause';
import { messageClasses } from '../express/messageClasses';
import { afterAccepting } from './afterAccepting';

const UPLOAD_GRACE = 5 * MINUTE;
const DOWNLOAD_GRACE = 5 * SECOND;
// Node's 511 overflow on a busy server, and the system then drops or resets new connections.
const WAITING_CONNECTIONS = 4096;

const explain = (error: unknown, port: number) => {
  const { code, message } = rootCause(error);
  return code === 'EADDRINUSE'
    ? `Port ${port} is taken. Stop the program that uses it, or set PORT.`
    : `Cannot listen where PORT and HOST say: ${message}.`;
};

export const listen = async (app: Express, settings: Settings) => {
  const server = createServer({
    ...messageClasses(app),
    // Node's five minutes would cut off a large photo on one bar of signal.
    requestTimeout: 2 * HOUR,
    // Longer than a proxy keeps an idle connection, so that it never reuses a closing one.
    keepAliveTimeout: 130 * SECOND,
  });
  server.setTimeout(5 * MINUTE);

  const unanswered = new Set<ServerResponse>();
  let stopDeadline: number | undefined;
  let graceTimer: NodeJS.Timeout | undefined;

  const closeWhatIsDone = () => {
    if (stopDeadline === undefined) return;
    server.closeIdleConnections();
    const writing = [...unanswered].some(({ req }) => req.method !== 'GET');
    const left = stopDeadline - performance.now();
    const grace = unanswered.size ? DOWNLOAD_GRACE : 0;
    clearTimeout(graceTimer);
    graceTimer = setTimeout(
      () => server.closeAllConnections(),
      writing ? left : Math.min(left, grace),
    ).unref();
  };

  const startWork = afterAccepting(server);
  server.on('request', (request, response) => {
    unanswered.add(response);
    if (stopDeadline !== undefined) response.setHeader('Connection', 'close');
    closeWhatIsDone();
    response.on('close', () => {
      unanswered.delete(response);
      closeWhatIsDone();
    });
    startWork(() => app(request, response));
  });

  try {
    server.listen(settings.port, settings.host, WAITING_CONNECTIONS);
    await once(server, 'listening');
  } catch (error) {
    throw new StartFailure(explain(error, settings.port));
  }

  return {
    port: (server.address() as AddressInfo).port,
    /** Takes no new connection, and lets uploads finish. */
    close: async () => {
      stopDeadline = performance.now() + UPLOAD_GRACE;
      const closed = once(server.close(), 'close');
      closeWhatIsDone();
      await closed;
    },
  };
};
