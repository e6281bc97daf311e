import { messages } from './messages';

/** Every refusal that the server makes, with a message fit to show to a person. */
export const refusals = {
  invalid_input: { status: 400, message: 'The request is not valid' },
  nothing_to_share: {
    status: 400,
    message: 'No photo has been uploaded yet, so there is nothing to share',
  },
  wrong_credentials: { status: 401, message: messages.wrongCredentials },
  not_signed_in: { status: 401, message: 'Sign in to continue' },
  signup_closed: {
    status: 403,
    message: 'This server does not take new accounts',
  },
  not_found: { status: 404, message: 'Not found' },
  session_not_found: { status: 404, message: 'This session was not found' },
  photo_not_found: { status: 404, message: 'This photo was not found' },
  email_taken: {
    status: 409,
    message: 'An account with this email already exists',
  },
  photo_conflict: {
    status: 409,
    message: 'The server has a different photo with this id',
  },
  session_full: {
    status: 409,
    message: 'A session holds at most 5,000 photos',
  },
  session_deleted: { status: 410, message: 'This session was deleted' },
  photo_deleted: { status: 410, message: 'This photo was deleted' },
  link_unavailable: { status: 410, message: messages.linkUnavailable },
  too_large: { status: 413, message: 'This is too large for the server' },
  damaged_photo: { status: 422, message: 'The photo arrived damaged' },
  too_many_requests: {
    status: 429,
    message: 'Too many tries. Wait a few minutes and try again',
  },
  server_error: { status: 500, message: 'Something went wrong on the server' },
  database_unavailable: {
    status: 503,
    message: 'The server cannot reach its database',
  },
  disk_full: { status: 507, message: "The server's disk is full" },
} as const;

export type RefusalCode = keyof typeof refusals;

/** Thrown by the server's logic and answered as `{code, message}`. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = refusals[code].message,
  ) {
    super(message);
    this.status = refusals[code].status;
  }
}
