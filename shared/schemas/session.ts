import { z } from 'zod';
import { limits } from '../limits';
import {
  addressField,
  dayField,
  editOriginFields,
  idField,
  latitudeField,
  longitudeField,
  notesField,
  searchField,
  timeField,
  timeZoneField,
  titleField,
} from './fields';

const locationSource = z.enum(['gps', 'manual']);

export const sessionSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  /** False while the title still follows the address. */
  titleTyped: z.boolean(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracy: z.number().nullable(),
  locationSource,
  timeZone: z.string(),
  startedAt: z.string(),
  activatedAt: z.string(),
  endedAt: z.string().nullable(),
  status: z.enum(['active', 'ended']),
  notes: z.string(),
  /** How many texts lost a conflict and have not been dismissed. */
  noteVersionCount: z.number(),
  photoCount: z.number(),
  lastPhotoAt: z.string().nullable(),
  coverPhotoId: z.string().nullable(),
  coverUrl: z.string().nullable(),
  updatedAt: z.string(),
  titleUpdatedAt: z.string(),
  addressUpdatedAt: z.string(),
  notesUpdatedAt: z.string(),
  endedAtUpdatedAt: z.string(),
  /** The account's revision when this record last changed. */
  revision: z.number(),
  /** The account's revision when one of its photos was last added, captioned or deleted. */
  photosRevision: z.number(),
});
export type Session = z.infer<typeof sessionSchema>;

export const newSession = z.object({
  id: idField,
  /** Counts as typed only where it differs from the title that the address gives. */
  title: titleField,
  address: addressField,
  lat: latitudeField.nullable().default(null),
  lng: longitudeField.nullable().default(null),
  accuracy: z.number().nonnegative().nullable().default(null),
  locationSource,
  startedAt: timeField,
  timeZone: timeZoneField,
  notes: notesField.default(''),
  updatedAt: timeField,
  ...editOriginFields,
});
export type NewSession = z.infer<typeof newSession>;

export const sessionEdit = z.object({
  title: titleField.optional(),
  address: addressField.optional(),
  notes: notesField.optional(),
  endedAt: timeField.nullable().optional(),
  updatedAt: timeField,
  baseNotesUpdatedAt: timeField.nullish(),
  ...editOriginFields,
});
export type SessionEdit = z.infer<typeof sessionEdit>;

const blankAsAbsent = <Field extends z.ZodType>(field: Field) =>
  z.preprocess((value) => (value === '' ? undefined : value), field);

export const sessionQuery = z.object({
  q: searchField.default(''),
  from: blankAsAbsent(dayField.optional()),
  to: blankAsAbsent(dayField.optional()),
  cursor: blankAsAbsent(z.string().max(200).optional()),
  limit: blankAsAbsent(
    z.coerce
      .number()
      .int()
      .min(1)
      .max(limits.maxPageSize)
      .default(limits.defaultPageSize),
  ),
});
export type SessionQuery = z.infer<typeof sessionQuery>;

export const sessionPage = z.object({
  sessions: z.array(sessionSchema),
  nextCursor: z.string().nullable(),
});

export const noteVersion = z.object({
  id: z.string(),
  notes: z.string(),
  updatedAt: z.string(),
});
export type NoteVersion = z.infer<typeof noteVersion>;
export const noteVersionList = z.object({ versions: z.array(noteVersion) });
