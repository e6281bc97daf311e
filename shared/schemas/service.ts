import { z } from 'zod';
import { latitudeField, longitudeField } from './fields';

export const healthReply = z.object({
  status: z.literal('ok'),
  version: z.string(),
  time: z.string(),
});
export const errorReply = z.object({ code: z.string(), message: z.string() });

export const geocodeRequest = z.object({
  lat: latitudeField,
  lng: longitudeField,
});
export type Coordinates = z.infer<typeof geocodeRequest>;
export const geocodeReply = z.object({ address: z.string().nullable() });
