import { useAtom } from 'jotai';
import { messageOf } from '../api/failures';
import { unsavedShotsAtom } from '../atoms/unsavedShotsAtom';
import { haptics } from '../device/haptics';
import { useLive } from './useLive';
import { useWorkspace } from './useWorkspace';

/** Hands shots to the upload queue, and holds on to any that it could not take. */
export const useUnsavedShots = () => {
  const { photos, user } = useWorkspace();
  const userId = useLive(user).id;
  const [everyShot, setShots] = useAtom(unsavedShotsAtom);
  const shots = everyShot.filter((shot) => shot.userId === userId);

  const keep = (sessionId: string, uri: string) =>
    photos.add(sessionId, uri).catch((error: unknown) => {
      haptics.failure();
      setShots((held) => [
        ...held,
        { userId, sessionId, uri, reason: messageOf(error) },
      ]);
    });

  const retry = async () => {
    setShots((held) => held.filter((shot) => !shots.includes(shot)));
    for (const { sessionId, uri } of shots) await keep(sessionId, uri);
  };

  return { shots, keep, retry };
};
