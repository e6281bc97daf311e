import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '@work-photos/shared/durations';
import { newSession } from '@work-photos/shared/schemas/session';
import type { Services } from '../../backend/boot/services';
import { writeAccount } from '../../backend/changes/writeAccount';
import { photos } from '../../backend/db/models/photos';
import { sessions } from '../../backend/db/models/sessions';
import { acceptStagedPhoto } from '../../backend/media/acceptStagedPhoto';
import { recordPhotoChange } from '../../backend/photos/recordPhotoChange';
import { newSessionRow } from '../../backend/sessions/newSessionRow';
import { sha256, thumbnailOf, tinyJpeg } from './jpegs';

import { at, FIXED_DAY, sessionBody } from './records';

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
