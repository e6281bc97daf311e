import { z } from 'zod';

const stamped = { value: z.string(), updatedAt: z.string() };

/** Where and when a session began. It is stored as it is, and checked only by the server. */
export const sessionOrigin = z.object({
  title: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracy: z.number().nullable(),
  locationSource: z.enum(['gps', 'manual']),
  startedAt: z.string(),
  timeZone: z.string(),
});
export type SessionOrigin = z.infer<typeof sessionOrigin>;

const change = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('create'),
    origin: sessionOrigin,
    notes: z.string(),
    updatedAt: z.string(),
  }),
  z.object({ kind: z.literal('title'), ...stamped }),
  z.object({ kind: z.literal('address'), ...stamped }),
  z.object({
    kind: z.literal('notes'),
    ...stamped,
    base: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('endedAt'),
    ...stamped,
    value: z.string().nullable(),
  }),
  z.object({ kind: z.literal('caption'), ...stamped, photoId: z.string() }),
  z.object({
    kind: z.literal('deletePhoto'),
    photoId: z.string(),
    uploaded: z.boolean(),
  }),
  z.object({ kind: z.literal('dismissNoteVersion'), versionId: z.string() }),
  z.object({ kind: z.literal('keepLocalCopy'), value: z.boolean() }),
]);
export type Change = z.infer<typeof change>;
export type ChangeOf<Kind extends Change['kind']> = Extract<
  Change,
  { kind: Kind }
>;

export const editRecord = z.object({
  /** Gives the order in which edits were made. */
  id: z.number(),
  sessionId: z.string(),
  /** Given when the edit is first sent. From then on the edit never changes. */
  sequence: z.number().nullable(),
  refusal: z.string().nullable(),
  change,
});
export type Edit = z.infer<typeof editRecord>;

/** Stands in for the session of an edit to the account itself. */
export const ACCOUNT = 'account';

/**
 * Changes with the same name replace each other. Ends and reopenings never do,
 * since each reopening also ends other sessions.
 */
export const foldName = (change: Change) => {
  if (change.kind === 'caption') return `caption of ${change.photoId}`;
  return ['title', 'address', 'notes', 'keepLocalCopy'].includes(change.kind)
    ? change.kind
    : null;
};
