import { z } from 'zod';
import { limits } from '../limits';

// PostgreSQL cannot store NUL or half of a surrogate pair.
const unstorable =
  /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

const text = (
  label: string,
  maxLength: number,
  base = z.string(`${label} must be text`),
) =>
  base
    .max(
      maxLength,
      `${label} can have at most ${maxLength.toLocaleString('en-US')} characters`,
    )
    .refine(
      (value) => !unstorable.test(value),
      `${label} cannot hold a NUL or broken character`,
    );

const line = (label: string, maxLength: number) =>
  text(label, maxLength, z.string(`${label} must be text`).trim());

export const titleField = line('The title', limits.titleLength).min(
  1,
  'The title cannot be blank',
);
export const addressField = line('The address', limits.addressLength);
export const searchField = line('The search', limits.searchLength);
export const notesField = text('Notes', limits.notesLength);
export const captionField = text('The caption', limits.captionLength);

export const idField = z.guid('Must be a UUID').toLowerCase();

const inStorableYears = (value: string) => value >= '1900' && value < '9000';

/** Any offset is accepted; the parsed value is UTC with milliseconds, so that times sort as text. */
export const timeField = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Must be an ISO 8601 time with an offset',
  })
  .refine(inStorableYears, { abort: true, error: 'The year is out of range' })
  .overwrite((value) => new Date(value).toISOString());

export const dayField = z.iso
  .date({ abort: true, error: 'Must be a date such as 2027-01-06' })
  .refine(inStorableYears, 'The year is out of range');

const isTimeZone = (timeZone: string) => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
};

export const timeZoneField = z
  .string()
  .trim()
  .max(64)
  .refine(isTimeZone, 'Must be a time zone such as Europe/Paris');

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

/** Marks an edit so that a repeat of it changes nothing. */
export const editOriginFields = {
  deviceId: line('The device id', 100).min(1).optional(),
  sequence: z.int().nonnegative().optional(),
};

/** What to tell someone who typed this, or undefined if it will do. */
export const faultIn = (field: z.ZodType, typed: string) =>
  field.safeParse(typed).error?.issues[0]?.message;
