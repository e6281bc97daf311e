import { Refusal } from '@work-photos/shared/errors';
import type { User } from '@work-photos/shared/schemas/account';
import type { UserRow } from '../db/models/users';

/** Refuses when the account was deleted after the request's token was checked. */
export const toUser = (row: UserRow | undefined): User => {
  if (!row?.email) throw new Refusal('not_signed_in');
  return {
    id: row.id,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    keepLocalCopy: row.keepLocalCopy,
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
};
