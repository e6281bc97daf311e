import { eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { links } from '../db/models/links';
import { signIns } from '../db/models/signIns';
import { users } from '../db/models/users';
import { purgeAccount } from './purgeAccount';
import { toUser } from './toUser';

export const readAccount = async ({ db }: Services, userId: string) => {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  return toUser(row);
};

export const editAccount = async (
  { db }: Services,
  userId: string,
  edit: { keepLocalCopy: boolean },
) => {
  const [row] = await db
    .update(users)
    .set(edit)
    .where(eq(users.id, userId))
    .returning();
  return toUser(row);
};

/** Tokens and links die and the email is free on return. The clean-up finishes a purge that is cut short. */
export const deleteAccount = async (services: Services, userId: string) => {
  await services.db.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({
        email: null,
        passwordHash: '',
        deletionRequestedAt: new Date(services.now()),
      })
      .where(eq(users.id, userId));
    await transaction.delete(signIns).where(eq(signIns.userId, userId));
    await transaction.delete(links).where(eq(links.ownerId, userId));
  });
  services.running
    .track(purgeAccount(services, userId))
    .catch((error) =>
      services.log.warn('The purge of an account will be tried again', error),
    );
};
