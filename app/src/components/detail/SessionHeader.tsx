import { useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { HeaderBar } from '../ui/HeaderBar';
import { DeleteSessionSheet } from './DeleteSessionSheet';

export const SessionHeader = ({ session }: { session: SessionView }) => {
  const { sessions } = useWorkspace();
  const { attempt, show } = useToast();
  const [deleting, setDeleting] = useState(false);
  const end = () =>
    attempt(
      sessions.end(session.id).then(() => show({ text: 'Session ended' })),
    );
  return (
    <HeaderBar>
      {session.status === 'active' && (
        <Button look="plain" label="End session" onPress={end} />
      )}
      <GlyphButton
        icon="trash-2"
        label="Delete session"
        tone="quiet"
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <DeleteSessionSheet
          session={session}
          onClose={() => setDeleting(false)}
        />
      )}
    </HeaderBar>
  );
};
