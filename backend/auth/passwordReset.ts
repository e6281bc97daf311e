import { hash } from '@node-rs/argon2';
import { HOUR } from '@work-photos/shared/durations';
import { and, eq, lte } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { signIns } from '../db/models/signIns';
import { users } from '../db/models/users';
import { readSignedToken, signedToken } from './signedToken';

/** Needs no database, so the operator's command works while the server holds the embedded one. */
export const resetPath = (secret: Buffer, email: string, madeAt: number) => {
  const subject = Buffer.from(email).toString('base64url');
  return `/reset/${signedToken(secret, 'reset', subject, madeAt)}`;
};

const readResetToken = ({ secret, now }: Services, token: string) => {
  const reset = readSignedToken(secret, 'reset', token);
  if (!reset || now() - reset.number >= HOUR) return null;
  return {
    madeAt: reset.number,
    // Setting a password kills every link made before, which makes each single-use.
    opensAccount: and(
      eq(users.email, Buffer.from(reset.subject, 'base64url').toString()),
      lte(users.passwordSetAt, new Date(reset.number)),
    ),
  };
};

export const isLiveResetToken = async (services: Services, token: string) => {
  const reset = readResetToken(services, token);
  return !!reset && (await services.db.$count(users, reset.opensAccount)) > 0;
};

/** Ends every sign-in of the account. False when the link is dead. */
export const resetPassword = async (
  services: Services,
  token: string,
  password: string,
) => {
  const reset = readResetToken(services, token);
  if (!reset) return false;
  const passwordHash = await hash(password);
  const passwordSetAt = new Date(Math.max(services.now(), reset.madeAt + 1));
  return services.db.transaction(async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash, passwordSetAt })
      .where(reset.opensAccount)
      .returning({ id: users.id });
    if (!user) return false;
    await transaction.delete(signIns).where(eq(signIns.userId, user.id));
    return true;
  });
};
