import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { notAfter } from '@work-photos/shared/rules/lastWriteWins';
import type { UploadFields } from '@work-photos/shared/schemas/photo';
import { eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { wasDeleted } from '../changes/deletedRecords';
import { writeAccount } from '../changes/writeAccount';
import type { Database } from '../db/database';
import { photos, type PhotoRow } from '../db/models/photos';
import { acceptStagedPhoto } from '../media/acceptStagedPhoto';
import type { StagedPhoto } from '../media/mediaStore';
import { ownedSession } from '../sessions/ownedSession';
import { recordPhotoChange } from './recordPhotoChange';
import { claimFiles, holdFiles, releaseFiles } from './removalJournal';

/** The stored photo that an upload repeats. Any other use of its id is refused. */
const repeatedPhoto = async (tx: Database, sent: PhotoRow) => {
  const [stored] = await tx.select().from(photos).where(eq(photos.id, sent.id));
  if (stored?.ownerId !== sent.ownerId) throw new Refusal('photo_not_found');
  if (stored.sha256 !== sent.sha256 || stored.sessionId !== sent.sessionId)
    throw new Refusal('photo_conflict');
  return stored;
};

const commitPhoto = async (tx: Database, photo: PhotoRow) => {
  const { id, ownerId, sessionId, revision } = photo;
  const session = await ownedSession(tx, ownerId, sessionId);
  if (await wasDeleted(tx, { ownerId, kind: 'photo', id }))
    throw new Refusal('photo_deleted');
  const [added] = await tx
    .insert(photos)
    .values(photo)
    .onConflictDoNothing()
    .returning({ id: photos.id });
  if (!added)
    return { isNew: false, photo: await repeatedPhoto(tx, photo), session };

  if (session.photoCount >= limits.photosPerSession)
    throw new Refusal('session_full');
  await claimFiles(tx, photo.storageKey);
  return {
    isNew: true,
    photo,
    session: await recordPhotoChange(tx, sessionId, revision, 1),
  };
};

/** The files are on disk before the row is written, so a row always has a whole photo behind it. */
export const addPhoto = async (
  services: Services,
  target: { ownerId: string; sessionId: string },
  fields: UploadFields,
  staged: StagedPhoto,
) => {
  const { storageKey } = staged;
  const photo = {
    ...target,
    ...fields,
    ...(await acceptStagedPhoto(staged, fields.sha256)),
    storageKey,
    takenAt: new Date(fields.takenAt),
    captionUpdatedAt: new Date(notAfter(fields.takenAt, services.now())),
  };
  await holdFiles(services, storageKey);
  let claimed = false;
  try {
    await staged.store();
    const outcome = await writeAccount(
      services,
      target.ownerId,
      (tx, revision) => commitPhoto(tx, { ...photo, revision }),
    );
    claimed = outcome.isNew;
    return outcome;
  } finally {
    if (!claimed) await releaseFiles(services, storageKey);
  }
};
