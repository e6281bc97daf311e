import { SECOND } from '@work-photos/shared/durations';
import type { PhotoSize } from '@work-photos/shared/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { device } from '../device/device';
import type { PhotoSource } from '../sync/views';
import { useLive } from './useLive';
import { useWorkspace } from './useWorkspace';

// An image that was just given the URI may not have started to read it.
const RELEASE_DELAY = 5 * SECOND;

/** Where an image can read a photo: its file on the device if it has one, else a signed URL. */
export const usePhotoUri = (
  { photoId, local }: PhotoSource,
  size: PhotoSize,
) => {
  const remoteUrl = useLive(useWorkspace().photos.remoteUrl);
  const file = size === 'thumbnail' ? local?.thumbnail : local?.full;
  const fileKey = file && `${file.folder}/${photoId}/${file.part}`;
  const [opened, setOpened] = useState<{
    photoId: string;
    uri: string;
    cacheKey: string;
  } | null>(null);

  const open = useEffectEvent(async () =>
    file
      ? {
          ...(await device.files.open(file)),
          photoId,
          cacheKey: `${photoId}/${file.part}`,
        }
      : null,
  );
  useEffect(() => {
    let wanted = true;
    // A file that has just moved is followed by a new source.
    const opening = open().catch(() => null);
    void opening.then((handle) => wanted && setOpened(handle));
    return () => {
      wanted = false;
      void opening.then(
        (handle) => handle && setTimeout(handle.release, RELEASE_DELAY),
      );
    };
  }, [fileKey]);

  if (file)
    return opened?.photoId === photoId
      ? { uri: opened.uri, cacheKey: opened.cacheKey }
      : null;
  return (
    remoteUrl && {
      uri: remoteUrl(photoId, size),
      cacheKey: `${photoId}/${size}`,
    }
  );
};
