import { settleEdit } from '@work-photos/shared/rules/lastWriteWins';
import type { CaptionEdit } from '@work-photos/shared/schemas/photo';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { refusalForMissing } from '../changes/deletedRecords';
import { takeReceipt } from '../changes/takeReceipt';
import { writeAccount } from '../changes/writeAccount';
import { photos } from '../db/models/photos';
import { recordPhotoChange } from './recordPhotoChange';

/** Gives the photo as it now stands, whether the edit won or lost. */
export const editCaption = (
  services: Services,
  ownerId: string,
  id: string,
  edit: CaptionEdit,
) =>
  writeAccount(services, ownerId, async (tx, revision) => {
    const owned = and(eq(photos.id, id), eq(photos.ownerId, ownerId));
    const [photo] = await tx.select().from(photos).where(owned);
    if (!photo)
      throw await refusalForMissing(tx, { ownerId, kind: 'photo', id });
    if (!(await takeReceipt(tx, photo, edit))) return photo;

    const { won, winner } = settleEdit(
      { value: edit.caption, updatedAt: edit.updatedAt },
      { value: photo.caption, updatedAt: photo.captionUpdatedAt.toISOString() },
      services.now(),
    );
    if (!won) return photo;
    const changes = {
      caption: winner.value,
      captionUpdatedAt: new Date(winner.updatedAt),
      revision,
    };
    await tx.update(photos).set(changes).where(owned);
    await recordPhotoChange(tx, photo.sessionId, revision, 0);
    return { ...photo, ...changes };
  });
