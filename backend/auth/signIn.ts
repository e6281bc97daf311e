import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '@work-photos/shared/errors';
import type {
  EmailAndPassword,
  SignInReply,
} from '@work-photos/shared/schemas/account';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { signIns } from '../db/models/signIns';
import { users, type UserRow } from '../db/models/users';
import { issueTokens } from './signInTokens';
import { toUser } from './toUser';

const beginSignIn = async (
  services: Services,
  transaction: Database,
  user: UserRow,
): Promise<SignInReply> => {
  const id = randomUUID();
  await transaction
    .insert(signIns)
    .values({ id, userId: user.id, refreshedAt: new Date(services.now()) });
  return { ...issueTokens(services, id, 0), user: toUser(user) };
};

export const signUp = async (
  services: Services,
  { email, password }: EmailAndPassword,
) => {
  if (!services.settings.allowSignup) throw new Refusal('signup_closed');
  const passwordHash = await hash(password);
  const createdAt = new Date(services.now());
  return services.db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        passwordHash,
        passwordSetAt: createdAt,
        createdAt,
      })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal('email_taken');
    return beginSignIn(services, transaction, user);
  });
};

/** Null for a wrong email or password. */
export const signIn = async (
  services: Services,
  { email, password }: EmailAndPassword,
) => {
  const hasEmail = eq(users.email, email);
  const [found] = await services.db.select().from(users).where(hasEmail);
  if (!found) {
    // Takes as long as a wrong password does.
    await hash(password);
    return null;
  }
  if (!(await verify(found.passwordHash, password))) return null;
  return services.db.transaction(async (transaction) => {
    // A reset or a deletion during the slow check must not leave this sign-in behind.
    const [user] = await transaction
      .select()
      .from(users)
      .where(and(hasEmail, eq(users.passwordHash, found.passwordHash)))
      .for('share');
    return user ? beginSignIn(services, transaction, user) : null;
  });
};
