import type { Request } from 'express';
import { isbot } from 'isbot';

/** Whether a person is opening the page, rather than a preview bot or a browser fetching ahead. */
export const isVisit = (request: Request) =>
  request.method === 'GET' &&
  !isbot(request.get('user-agent')) &&
  !request.get('sec-purpose') &&
  !request.get('purpose');
