import { ownerMediaPath, type PhotoSize } from '@work-photos/shared/protocol';
import type { Live, PhotoActions } from '../contract';
import type { Records } from '../records/openRecords';

/** Signs photos' addresses, and changes only when the pass is renewed. */
export const liveRemoteUrl = (
  { topics, activity }: Records,
  serverUrl: string,
): PhotoActions['remoteUrl'] => {
  const signer: Live<{
    pass?: string;
    url: ((photoId: string, size: PhotoSize) => string) | null;
  }> = topics.live(
    ['status'],
    () => {
      const pass = activity.mediaPass?.value;
      return {
        pass,
        url: pass
          ? (photoId, size) => serverUrl + ownerMediaPath(pass, photoId, size)
          : null,
      };
    },
    (a, b) => a.pass === b.pass,
  );
  return { get: () => signer.get().url, subscribe: signer.subscribe };
};
