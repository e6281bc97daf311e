import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { HOUR, SECOND, toIso } from '@work-photos/shared/durations';
import { newSession } from '@work-photos/shared/schemas/session';
import type { Services } from '../../backend/boot/services';
import { writeAccount } from '../../backend/changes/writeAccount';
import { photos } from '../../backend/db/models/photos';
import { sessions } from '../../backend/db/models/sessions';
import { acceptStagedPhoto } from '../../backend/media/acceptStagedPhoto';
import { recordPhotoChange } from '../../backend/photos/recordPhotoChange';
import { newSessionRow } from '../../backend/sessions/newSessionRow';
import type { ApiClient } from './apiClient';
import { sha256, thumbnailOf, tinyJpeg } from './jpegs';

const FIXED_DAY = Date.parse('2024-05-14T15:00:00Z');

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

const created = ({ status, body }: Awaited<ReturnType<ApiClient['get']>>) => {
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

/** Every file under a data folder's `photos` and `staging`. */
export const mediaFiles = async (dataDir: string): Promise<string[]> => {
  const walk = async (folder: string): Promise<string[]> => {
    const entries = await readdir(folder, { withFileTypes: true }).catch(
      () => [],
    );
    const found = entries.map((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? walk(path) : [relative(dataDir, path)];
    });
    return (await Promise.all(found)).flat();
  };
  const folders = ['photos', 'staging'].map((name) => join(dataDir, name));
  return (await Promise.all(folders.map(walk))).flat().sort();
};

const ROWS_A_WRITE = 250;

const inWrites = async (
  services: Services,
  ownerId: string,
  count: number,
  write,
) => {
  for (let start = 0; start < count; start += ROWS_A_WRITE) {
    const length = Math.min(ROWS_A_WRITE, count - start);
    const indexes = Array.from({ length }, (_, offset) => start + offset);
    await writeAccount(services, ownerId, (tx, revision) =>
      write(tx, revision, indexes),
    );
  }
};

/** Writes ended sessions straight into the database, an hour apart and newest first. Gives their ids. */
export const seedSessions = async (
  services: Services,
  ownerId: string,
  count: number,
  fieldsOf: (index: number) => Record<string, unknown> = () => ({}),
) => {
  const ids = Array.from({ length: count }, () => randomUUID());
  const template = newSession.parse(sessionBody());
  const rowOf = (index: number) => {
    const startedAt = toIso(FIXED_DAY - (index + 1) * HOUR);
    const address = `${index + 1} Mill Lane, Boulder`;
    const fields = {
      id: ids[index],
      title: address,
      address,
      startedAt,
      updatedAt: startedAt,
      ...fieldsOf(index),
    };
    const row = newSessionRow(ownerId, { ...template, ...fields }, FIXED_DAY);
    return { ...row, endedAt: row.startedAt };
  };
  await inWrites(services, ownerId, count, (tx, revision, indexes) =>
    tx
      .insert(sessions)
      .values(indexes.map((index) => ({ ...rowOf(index), revision }))),
  );
  return ids;
};

/**
 * Writes photo rows straight into the database, and gives their ids in the order taken.
 * They share the files of a few pictures, so do not delete them one by one.
 */
export const seedPhotos = async (
  services: Services,
  { id: sessionId, ownerId }: { id: string; ownerId: string },
  count: number,
  pictures?: Buffer[],
) => {
  const stored = [];
  for (const picture of pictures ?? [await tinyJpeg()]) {
    const staged = await services.media.stage();
    await staged.write('original', picture);
    await staged.write('thumbnail', await thumbnailOf(picture));
    const measures = await acceptStagedPhoto(staged, sha256(picture));
    await staged.store();
    stored.push({
      ...measures,
      sha256: sha256(picture),
      storageKey: staged.storageKey,
    });
  }
  const ids = Array.from({ length: count }, () => randomUUID());
  await inWrites(services, ownerId, count, async (tx, revision, indexes) => {
    const rows = indexes.map((index) => ({
      ...stored[index % stored.length],
      id: ids[index],
      sessionId,
      ownerId,
      takenAt: new Date(at(index)),
      caption: '',
      captionUpdatedAt: new Date(at(index)),
      revision,
    }));
    await tx.insert(photos).values(rows);
    await recordPhotoChange(tx, sessionId, revision, rows.length);
  });
  return ids;
};
