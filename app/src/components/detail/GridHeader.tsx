import { useSession } from '../../hooks/useSession';
import { UploadsRow } from './UploadsRow';
import { SessionFacts } from './SessionFacts';

interface GridHeaderProps {
  sessionId: string;
  withFacts: boolean;
  onSelect?: () => void;
}

/** Reads the session for itself, so that a keystroke does not make the grid measure its tiles again. */
export const GridHeader = ({
  sessionId,
  withFacts,
  onSelect,
}: GridHeaderProps) => {
  const session = useSession(sessionId);
  return (
    session && (
      <>
        {withFacts && <SessionFacts session={session} />}
        <UploadsRow session={session} onSelect={onSelect} />
      </>
    )
  );
};
