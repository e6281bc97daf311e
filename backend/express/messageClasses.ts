import { IncomingMessage, ServerResponse } from 'node:http';
import type { Express } from 'express';

/**
 * For `createServer`: classes that have the app's methods from the start. Express
 * would otherwise swap each message's prototype, which slows all code that touches it.
 */
export const messageClasses = (app: Express) => {
  class AppRequest extends IncomingMessage {}
  class AppResponse<
    Request extends IncomingMessage,
  > extends ServerResponse<Request> {}
  Object.assign(app, {
    request: Object.setPrototypeOf(AppRequest.prototype, app.request) as object,
    response: Object.setPrototypeOf(
      AppResponse.prototype,
      app.response,
    ) as object,
  });
  return { IncomingMessage: AppRequest, ServerResponse: AppResponse };
};
