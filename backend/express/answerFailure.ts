import type { ErrorRequestHandler } from 'express';
import type { Log } from '../boot/log';
import { toRefusal } from './toRefusal';

export const answerFailure =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    if (request.socket.destroyed) return;
    const { status, code, message } = toRefusal(error);
    // The rest of a path can hold a token.
    const route = `${request.method} /${request.path.split('/')[1]}`;
    if (status === 500) log.error(`${route} failed`, error);
    else if (status > 500) log.warn(`${route} refused as ${code}`, error);

    if (response.headersSent) response.destroy();
    else response.status(status).type('json').json({ code, message });
  };
