import { limits } from '@work-photos/shared/limits';
import { captionField } from '@work-photos/shared/schemas/fields';
import { bestEffort } from '../bestEffort';
import type { PhotoActions } from '../contract';
import { livePhotoList } from '../reading/livePhotoList';
import { liveRemoteUrl } from '../reading/liveRemoteUrl';
import { strandUnsentWork } from '../rescue/deletedSession';
import { checked, submit, type ActionContext } from './context';
import { stampAfterAll } from './stampEdit';

export const photoActions = (
  context: ActionContext,
  serverUrl: string,
): PhotoActions => {
  const { records, queue } = context;
  const {
    pending,
    saved,
    outbox,
    photoLists,
    topics,
    activity,
    clock,
    device,
  } = records;

  return {
    list: (sessionId) => livePhotoList(records, sessionId),
    progress: (photoId) =>
      topics.live(
        [`progress:${photoId}`],
        () => activity.uploadProgress.get(photoId) ?? 0,
      ),
    remoteUrl: liveRemoteUrl(records, serverUrl),

    // A device that cannot tell its free space is not kept from taking a photo.
    hasRoom: () =>
      device.files.freeBytes().then(
        (free) => free === null || free >= limits.minFreeDeviceBytes,
        () => true,
      ),

    async add(sessionId, cameraUri) {
      const takenAt = stampAfterAll(clock.now(), [
        pending.inSession(sessionId).pop()?.takenAt,
      ]);
      const photo = {
        photoId: device.newId(),
        sessionId,
        takenAt,
        attempts: 0,
        cause: null,
      };
      await device.files.takeIn(cameraUri, pending.file(photo, 'shot'));
      void pending.put({ ...photo, stage: 'shot' });
      void bestEffort(strandUnsentWork(records, sessionId));
    },

    async setCaption(sessionId, photoId, caption) {
      const value = checked(captionField, caption);
      const listed = photoLists.get(sessionId)?.photos.get(photoId);
      const unsent = outbox.latestCaption(sessionId, photoId);
      if (value === (unsent?.value ?? listed?.caption)) return;
      const versions = [
        unsent?.updatedAt,
        listed?.captionUpdatedAt,
        pending.get(photoId)?.takenAt,
      ];
      await submit(context, sessionId, {
        kind: 'caption',
        photoId,
        value,
        updatedAt: stampAfterAll(clock.now(), versions),
      });
    },

    async remove(sessionId, photoIds) {
      const doomed = new Set(photoIds);
      // The server is told even of a pending photo, since an upload of it may be on its way.
      await Promise.all(
        photoIds.map((photoId) =>
          submit(context, sessionId, {
            kind: 'deletePhoto',
            photoId,
            uploaded: !pending.get(photoId),
          }),
        ),
      );
      await Promise.all([
        outbox.remove(
          outbox
            .inSession(sessionId)
            .filter(
              ({ change }) =>
                change.kind === 'caption' && doomed.has(change.photoId),
            ),
        ),
        ...photoIds.map((photoId) => pending.remove(photoId)),
      ]);
      await pending.settled(photoIds);
      await saved.remove(photoIds);
      await strandUnsentWork(records, sessionId);
    },

    retry(photoId) {
      queue.retry(photoId);
      context.loop.sender.endWaits();
      void context.connection.check();
      void context.loop.run();
    },
    localCopies: () => saved.usage(),
    removeLocalCopies: () => saved.removeAll(),
  };
};
