import { z } from 'zod';
import { captionField, editOriginFields, idField, timeField } from './fields';
import { sessionSchema } from './session';

export const photoRecord = z.object({
  id: z.string(),
  sessionId: z.string(),
  ownerId: z.string(),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
  bytes: z.number(),
  caption: z.string(),
  captionUpdatedAt: z.string(),
  sha256: z.string(),
});
export type PhotoRecord = z.infer<typeof photoRecord>;

export const photoSchema = photoRecord.extend({
  uploadState: z.literal('uploaded'),
  urls: z.object({
    thumbnail: z.string(),
    preview: z.string(),
    original: z.string(),
  }),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoList = z.object({ photos: z.array(photoSchema) });

export const uploadFields = z.object({
  id: idField,
  takenAt: timeField,
  sha256: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/, 'Must be a SHA-256 checksum in hex'),
  caption: captionField.default(''),
});
export type UploadFields = z.infer<typeof uploadFields>;

/** The session comes along so that its count and cover change in step with the queue. */
export const uploadReply = photoSchema.extend({ session: sessionSchema });
export type UploadReply = z.infer<typeof uploadReply>;

export const captionEdit = z.object({
  caption: captionField,
  updatedAt: timeField,
  ...editOriginFields,
});
export type CaptionEdit = z.infer<typeof captionEdit>;
