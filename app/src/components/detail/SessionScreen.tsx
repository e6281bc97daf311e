import { useLive } from '../../hooks/useLive';
import { usePhotoList } from '../../hooks/usePhotoList';
import { useSession } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { StrandedNotice } from '../recovery/StrandedNotice';
import { EmptyState } from '../ui/EmptyState';
import { HeaderBar } from '../ui/HeaderBar';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { ScrollingForm } from '../ui/ScrollingForm';
import { SessionDetail } from './SessionDetail';

const MissingSession = ({ sessionId }: { sessionId: string }) => {
  const { status, recovery } = useWorkspace();
  const { loaded, online } = useLive(status);
  const work = useLive(recovery.stranded).find(
    (stranded) => stranded.sessionId === sessionId,
  );
  return (
    <Screen>
      <HeaderBar title="Session" />
      <ScrollingForm>
        {work && <StrandedNotice work={work} />}
        {!work && !loaded && online && <LoadingState />}
        {!work && (loaded || !online) && (
          <EmptyState
            icon="folder"
            title="This session is not here"
            detail="It was deleted, or this device has not synced it yet. Go back to see your other sessions."
          />
        )}
      </ScrollingForm>
    </Screen>
  );
};

export const SessionScreen = ({ sessionId }: { sessionId: string }) => {
  const session = useSession(sessionId);
  const list = usePhotoList(sessionId);
  return session ? (
    <SessionDetail session={session} list={list} />
  ) : (
    <MissingSession sessionId={sessionId} />
  );
};
