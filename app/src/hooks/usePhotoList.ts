import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useLive } from './useLive';
import { useWorkspace } from './useWorkspace';

/** A session's photos. The session is kept in step with the server while the screen is in front. */
export const usePhotoList = (sessionId: string) => {
  const { photos, sessions } = useWorkspace();
  useFocusEffect(
    useCallback(() => sessions.watch(sessionId), [sessions, sessionId]),
  );
  return useLive(useMemo(() => photos.list(sessionId), [photos, sessionId]));
};
