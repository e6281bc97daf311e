import { countOf } from '@work-photos/shared/format/quantities';
import { siteFileTime } from '@work-photos/shared/format/siteTime';
import { messageOf, OfflineError } from '../api/failures';
import { saveToGallery } from '../device/gallery';
import type { PhotoView } from '../sync/views';
import { useAction } from './useAction';
import { useToast } from './useToast';
import { useWorkspace } from './useWorkspace';

export const useSaveToDevice = (timeZone: string) => {
  const { photos } = useWorkspace();
  const toast = useToast();
  const { run, busy } = useAction();

  // Read at the last moment, since a pending photo's file goes when its upload ends.
  const sourceOf = ({ id, sessionId }: PhotoView) => {
    const local = photos
      .list(sessionId)
      .get()
      .photos.find((photo) => photo.id === id)?.source.local;
    if (local) return { file: local.full };
    const remoteUrl = photos.remoteUrl.get();
    if (!remoteUrl) throw new OfflineError();
    return { url: remoteUrl(id, 'original') };
  };

  const saveAll = async (chosen: PhotoView[]) => {
    let saved = 0;
    try {
      for (const photo of chosen) {
        const time = siteFileTime(photo.takenAt, timeZone);
        await saveToGallery(
          sourceOf(photo),
          `${time} ${photo.id.slice(0, 4)}.jpg`,
        );
        saved += 1;
        toast.show({ text: `${countOf(saved, 'photo')} saved to device` });
      }
    } catch (error) {
      toast.show({
        text: `${saved} of ${chosen.length} saved. ${messageOf(error)}`,
      });
    }
  };

  return {
    saving: busy,
    save: (chosen: PhotoView[]) => run(() => saveAll(chosen)),
  };
};
