import { MINUTE, SECOND } from '@work-photos/shared/durations';
import { Refusal } from '@work-photos/shared/errors';
import { resetRequest } from '@work-photos/shared/schemas/account';
import type { Request, Response } from 'express';
import {
  ipKeyGenerator,
  rateLimit,
  type AugmentedRequest,
} from 'express-rate-limit';

// Nothing is counted by email alone, or a stranger could use up the owner's tries.
const byCaller = (request: Request) => ipKeyGenerator(request.ip ?? '');
const byCallerAndEmail = (request: Request) =>
  `${byCaller(request)} ${resetRequest.parse(request.body).email}`;

const counting = { windowMs: 15 * MINUTE, validate: false };

/** Under the app's 30 s timeout. */
const LONGEST_WAIT = 20 * SECOND;

/** Past the limit, tries are checked one at a time after a growing wait, so the right password still gets in. */
const slowGuesses = (limit: number, keyGenerator: typeof byCaller) => {
  const waiting = new Set<string>();
  return rateLimit({
    ...counting,
    limit,
    keyGenerator,
    skipSuccessfulRequests: true,
    // Trouble on the server is no wrong guess.
    requestWasSuccessful: (_request, { statusCode }) =>
      statusCode !== 401 && statusCode !== 429,
    handler: (request, response, next) => {
      const key = keyGenerator(request);
      if (waiting.has(key)) return next(new Refusal('too_many_requests'));
      const used = (request as AugmentedRequest).rateLimit?.used ?? Infinity;
      waiting.add(key);
      response.locals.slowed = true;
      setTimeout(
        () => {
          waiting.delete(key);
          next();
        },
        Math.min((used - limit) * SECOND, LONGEST_WAIT),
      );
    },
  });
};

export const wasSlowed = (response: Response) =>
  response.locals.slowed === true;

export const signInLimits = () => [
  slowGuesses(10, byCallerAndEmail),
  slowGuesses(100, byCaller),
];

const refusePast = (limit: number, keyGenerator: typeof byCaller) =>
  rateLimit({
    ...counting,
    limit,
    keyGenerator,
    handler: (_request, _response, next) =>
      next(new Refusal('too_many_requests')),
  });

/** Links that were already mailed keep working. */
export const resetLimits = () => [
  refusePast(5, byCallerAndEmail),
  refusePast(30, byCaller),
];
