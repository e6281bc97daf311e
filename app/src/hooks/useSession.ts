import { useMemo } from 'react';
import { useLive } from './useLive';
import { useWorkspace } from './useWorkspace';

export const useSession = (sessionId: string) => {
  const { sessions } = useWorkspace();
  return useLive(
    useMemo(() => sessions.view(sessionId), [sessions, sessionId]),
  );
};
