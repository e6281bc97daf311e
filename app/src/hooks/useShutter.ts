import { refusals } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { messages } from '@work-photos/shared/messages';
import { useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useEffect, useState, type RefObject } from 'react';
import { messageOf } from '../api/failures';
import type { CameraHandle } from '../device/CameraPreview';
import { haptics } from '../device/haptics';
import { useOnOpen } from './useOnOpen';
import { useUnsavedShots } from './useUnsavedShots';
import { useWorkspace } from './useWorkspace';

export const useShutter = (
  { sessionId, photoCount }: { sessionId: string; photoCount: number },
  camera: RefObject<CameraHandle | null>,
) => {
  const { photos } = useWorkspace();
  const { keep } = useUnsavedShots();
  const navigation = useNavigation();
  const [shotsUnderway, setShotsUnderway] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const shooting = shotsUnderway > 0;

  useOnOpen(
    () =>
      void photos
        .hasRoom()
        .then((room) => setProblem(room ? null : messages.storageFull)),
  );

  // Closing the camera during a capture would lose the shot, so leaving waits for it.
  usePreventRemove(shooting, ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (heldExit && !shooting) navigation.dispatch(heldExit);
  }, [heldExit, shooting, navigation]);

  const takeShot = async () => {
    if (photoCount + shotsUnderway >= limits.photosPerSession)
      throw new Error(refusals.session_full.message);
    if (!(await photos.hasRoom())) throw new Error(messages.storageFull);
    if (!camera.current) throw new Error('The camera is not open');
    haptics.shutter();
    await keep(sessionId, await camera.current.capture());
    setProblem(null);
  };

  const shoot = () => {
    setShotsUnderway((count) => count + 1);
    void takeShot()
      .catch((error: unknown) => {
        haptics.failure();
        setProblem(messageOf(error));
        setHeldExit(null);
      })
      .finally(() => setShotsUnderway((count) => count - 1));
  };

  return { shoot, shooting, problem };
};
