import { MINUTE, SECOND } from '../durations';

export const MAX_UPLOAD_ATTEMPTS = 8;

/** The wait after a number of failed attempts. */
export const retryDelay = (attempts: number) =>
  Math.min(5 * SECOND * 2 ** attempts, 10 * MINUTE);
