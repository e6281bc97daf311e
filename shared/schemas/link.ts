import { z } from 'zod';
import { limits } from '../limits';
import { idField } from './fields';

export const linkLifetimes = [1, 7, 30, null] as const;
export type LinkLifetime = (typeof linkLifetimes)[number];

const scope = z.enum(['session', 'photos']);

export const newLink = z
  .object({
    id: idField.optional(),
    scope,
    sessionId: idField,
    photoIds: z.array(idField).max(limits.photosPerSession).optional(),
    expiresInDays: z.literal(linkLifetimes, 'Must be 1, 7, 30 or null'),
  })
  .refine(
    (link) => (link.scope === 'photos') === Boolean(link.photoIds?.length),
    {
      path: ['photoIds'],
      error: 'Scope "photos" needs photo ids, and scope "session" takes none',
    },
  );
export type NewLink = z.infer<typeof newLink>;

export const shareLinkSchema = z.object({
  id: z.string(),
  token: z.string(),
  url: z.string(),
  ownerId: z.string(),
  scope,
  sessionId: z.string(),
  /** The session's title as it now stands. */
  title: z.string(),
  photoIds: z.array(z.string()),
  createdAt: z.string(),
  expiresAt: z.string().nullable(),
  revoked: z.boolean(),
  viewCount: z.number(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const shareLinkList = z.object({ links: z.array(shareLinkSchema) });
