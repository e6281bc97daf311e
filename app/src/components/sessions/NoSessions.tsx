import { messages } from '@work-photos/shared/messages';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { StartSessionButton } from './StartSessionButton';

export const NoSessions = () => {
  const { status, refresh } = useWorkspace();
  const { loaded, online, pullError } = useLive(status);
  if (loaded)
    return (
      <EmptyState
        icon="camera"
        title={messages.noSessions}
        detail="A session holds the photos and notes of one visit to a site."
      >
        <StartSessionButton />
      </EmptyState>
    );
  if (online && pullError === null) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-off"
      title="Your sessions have not loaded"
      detail={`${online ? pullError : 'There is no connection'}. You can still start a new one.`}
    >
      <StartSessionButton />
      <Button look="plain" label="Try again" onPress={() => void refresh()} />
    </EmptyState>
  );
};
