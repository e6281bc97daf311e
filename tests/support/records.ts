import { randomUUID } from 'node:crypto';
import { SECOND, toIso } from '@work-photos/shared/durations';
import type { ApiClient } from './apiClient';
import { sha256, thumbnailOf, tinyJpeg } from './jpegs';

export const FIXED_DAY = Date.parse('2024-05-14T15:00:00Z');

/** A time some seconds into a fixed day in the past, when sessions start by default. */
export const at = (seconds: number) => toIso(FIXED_DAY + seconds * SECOND);

export const sessionBody = (fields: Record<string, unknown> = {}) => {
  const { address = '12 Mill Lane, Boulder', startedAt = at(0) } = fields;
  return {
    id: randomUUID(),
    title: address,
    address,
    lat: 40.015,
    lng: -105.27,
    locationSource: 'gps',
    startedAt,
    timeZone: 'America/Denver',
    updatedAt: startedAt,
    ...fields,
  };
};

/** The body of a reply that must be 201. */
export const created = ({
  status,
  body,
}: Awaited<ReturnType<ApiClient['get']>>) => {
  if (status !== 201) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
};

export const createSession = async (
  api: ApiClient,
  fields?: Record<string, unknown>,
) => created(await api.post('/sessions', sessionBody(fields)));

export interface Upload {
  id?: string;
  takenAt?: string;
  sha256?: string;
  caption?: string;
  photo?: Buffer;
  thumbnail?: Buffer;
}

let uploads = 0;

/** By default a new tiny photo, taken after the last one. */
export const uploadForm = async (upload: Upload = {}) => {
  const number = (uploads += 1);
  const { photo = await tinyJpeg(number), thumbnail, ...given } = upload;
  const files = { photo, thumbnail: thumbnail ?? (await thumbnailOf(photo)) };
  const fields = { id: randomUUID(), takenAt: at(number), ...given };
  const form = new FormData();
  form.set('sha256', sha256(photo));
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  for (const [name, bytes] of Object.entries(files))
    form.set(name, new Blob([bytes], { type: 'image/jpeg' }), `${name}.jpg`);
  return form;
};

/** Gives the reply, whatever its status. */
export const tryUpload = async (
  api: ApiClient,
  sessionId: string,
  upload?: Upload,
) => api.post(`/sessions/${sessionId}/photos`, await uploadForm(upload));

export const uploadPhoto = async (
  api: ApiClient,
  sessionId: string,
  upload?: Upload,
) => created(await tryUpload(api, sessionId, upload));

/** An upload as the bytes and headers of its request. */
export const encodeUpload = async (upload?: Upload) => {
  const encoded = new Response(await uploadForm(upload));
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    'content-type': encoded.headers.get('content-type'),
    'content-length': body.length,
  };
  return { body, headers };
};
