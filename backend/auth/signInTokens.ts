import { DAY, MINUTE } from '@work-photos/shared/durations';
import { Refusal } from '@work-photos/shared/errors';
import type { TokenPair } from '@work-photos/shared/schemas/account';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { signIns } from '../db/models/signIns';
import { readSignedToken, signedToken, unexpiredSubject } from './signedToken';

const ACCESS_LIFETIME = 15 * MINUTE;
const IDLE_LIFETIME = 365 * DAY;

export const issueTokens = (
  { secret, now }: Services,
  signInId: string,
  generation: number,
): TokenPair => ({
  accessToken: signedToken(secret, 'access', signInId, now() + ACCESS_LIFETIME),
  refreshToken: signedToken(secret, 'refresh', signInId, generation),
});

/** The sign-in that an unexpired access token names, which may have ended since. */
export const readAccessToken = (services: Services, token: string) =>
  unexpiredSubject(services, 'access', token);

export const endSignIn = async ({ db, secret }: Services, token: string) => {
  const refresh = readSignedToken(secret, 'refresh', token);
  if (refresh) await db.delete(signIns).where(eq(signIns.id, refresh.subject));
};

/**
 * A token gives the same successor until that one is used, so a lost reply signs no one out.
 * After that it can only be a stolen copy, and ends the sign-in. A token ahead
 * of the row is good: the server was restored from a backup.
 */
export const rotateTokens = async (services: Services, token: string) => {
  const refresh = readSignedToken(services.secret, 'refresh', token);
  if (!refresh) throw new Refusal('not_signed_in');
  const successor = refresh.number + 1;
  const [rotated] = await services.db
    .update(signIns)
    .set({ generation: successor, refreshedAt: new Date(services.now()) })
    .where(
      and(
        eq(signIns.id, refresh.subject),
        lte(signIns.generation, successor),
        gt(signIns.refreshedAt, new Date(services.now() - IDLE_LIFETIME)),
      ),
    )
    .returning({ id: signIns.id });
  if (rotated) return issueTokens(services, rotated.id, successor);
  await endSignIn(services, token);
  throw new Refusal('not_signed_in');
};
