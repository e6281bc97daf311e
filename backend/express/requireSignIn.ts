import { Refusal } from '@work-photos/shared/errors';
import { eq, sql } from 'drizzle-orm';
import type { RequestHandler, Response } from 'express';
import { readAccessToken } from '../auth/signInTokens';
import type { Services } from '../boot/services';
import { signIns } from '../db/models/signIns';

interface SignedIn {
  userId: string;
  signInId: string;
}

/** Who made a request that has passed `requireSignIn`. */
export const signedIn = (response: Response) =>
  response.locals.signedIn as SignedIn;

export const requireSignIn = (services: Services): RequestHandler => {
  const findSignIn = services.db
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('find_sign_in');

  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
    const signInId = readAccessToken(services, token?.[1] ?? '');
    const [found] = signInId ? await findSignIn.execute({ signInId }) : [];
    if (!found) throw new Refusal('not_signed_in');
    response.locals.signedIn = found;
    next();
  };
};
