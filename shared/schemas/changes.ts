import { z } from 'zod';
import { userSchema } from './account';
import { photoRecord } from './photo';
import { sessionSchema } from './session';

export const changesQuery = z.object({
  cursor: z.string().max(200).optional(),
});

/** One page of what changed in an account after a cursor, oldest change first. */
export const changesReply = z.object({
  /**
   * The cursor could not be used, as after a restore from a backup, so this page
   * starts from the beginning and revisions seen before it no longer compare.
   */
  restarted: z.boolean(),
  sessions: z.array(sessionSchema),
  deletedSessionIds: z.array(z.string()),
  cursor: z.string(),
  more: z.boolean(),
  user: userSchema,
  /** Opens every photo of the account for an hour, through `ownerMediaPath`. */
  mediaPass: z.string(),
});
export type Changes = z.infer<typeof changesReply>;

export const photoChangesQuery = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
});

/** What changed among one session's photos after the revision `since`. */
export const photoChangesReply = z.object({
  photos: z.array(photoRecord),
  deletedPhotoIds: z.array(z.string()),
  photosRevision: z.number(),
});
export type PhotoChanges = z.infer<typeof photoChangesReply>;
