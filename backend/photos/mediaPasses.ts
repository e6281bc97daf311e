import { HOUR } from '@work-photos/shared/durations';
import { Refusal } from '@work-photos/shared/errors';
import { ownerMediaPath } from '@work-photos/shared/protocol';
import { and, eq } from 'drizzle-orm';
import { isSigned, sign } from '../auth/signature';
import type { Services } from '../boot/services';
import { refusalForMissing } from '../changes/deletedRecords';
import { photos } from '../db/models/photos';
import { signIns } from '../db/models/signIns';

const PURPOSE = 'owner-media';
const WHOLE_ACCOUNT = 'account';

/** Passes stand in for the access token, which an image tag cannot send. */
export const mediaPasses = ({ secret, now }: Services, signInId: string) => {
  const grant = `${signInId}.${now() + HOUR}`;
  const passFor = (scope: string) =>
    `${grant}.${sign(secret, PURPOSE, `${grant}.${scope}`)}`;
  return {
    forAccount: () => passFor(WHOLE_ACCOUNT),
    urlsOf(photoId: string) {
      const pass = passFor(photoId);
      return {
        thumbnail: ownerMediaPath(pass, photoId, 'thumbnail'),
        preview: ownerMediaPath(pass, photoId, 'preview'),
        original: ownerMediaPath(pass, photoId, 'original'),
      };
    },
  };
};

export type MediaPasses = ReturnType<typeof mediaPasses>;

const stalePass = () =>
  new Refusal('not_signed_in', "This photo's address is no longer valid");

/** The storage key of the photo that a pass opens. */
export const redeemPass = async (
  { db, secret, now }: Services,
  pass: string,
  photoId: string,
) => {
  const [, signInId = '', expiresAt, signature = ''] =
    /^([\w-]+)\.(\d+)\.([\w-]+)$/.exec(pass) ?? [];
  const genuine = [WHOLE_ACCOUNT, photoId].some((scope) =>
    isSigned(secret, PURPOSE, `${signInId}.${expiresAt}.${scope}`, signature),
  );
  if (!genuine || Number(expiresAt) <= now()) throw stalePass();

  const [found] = await db
    .select({ ownerId: signIns.userId, storageKey: photos.storageKey })
    .from(signIns)
    .leftJoin(
      photos,
      and(eq(photos.id, photoId), eq(photos.ownerId, signIns.userId)),
    )
    .where(eq(signIns.id, signInId));
  if (!found) throw stalePass();
  const { ownerId, storageKey } = found;
  if (storageKey) return storageKey;
  throw await refusalForMissing(db, { ownerId, kind: 'photo', id: photoId });
};
