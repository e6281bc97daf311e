import { countOf } from '@work-photos/shared/format/quantities';
import { router } from 'expo-router';
import { useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StrandedWork } from '../../sync/views';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { CopyTextButton } from '../ui/CopyTextButton';
import { Notice } from '../ui/Notice';

export const StrandedNotice = ({ work }: { work: StrandedWork }) => {
  const { recovery } = useWorkspace();
  const { attempt } = useToast();
  const [discarding, setDiscarding] = useState(false);
  const { sessionId, title, photoCount, notes } = work;
  const kept = [
    photoCount > 0 && countOf(photoCount, 'photo'),
    notes && 'your notes',
  ]
    .filter(Boolean)
    .join(' and ');

  const move = async () =>
    router.navigate(`/session/${await recovery.moveToNewSession(sessionId)}`);

  return (
    <>
      <Notice
        icon="life-buoy"
        text={`${title} was deleted on another device. This one still has ${kept}.`}
        detail={notes}
      >
        <Button
          look="plain"
          label="Move to a new session"
          onPress={() => attempt(move())}
        />
        {notes && <CopyTextButton text={notes} />}
        <Button
          look="plainDanger"
          label="Discard"
          onPress={() => setDiscarding(true)}
        />
      </Notice>
      {discarding && (
        <ConfirmSheet
          title={`Discard ${kept}?`}
          consequence="This device has the only copy. This cannot be undone."
          action="Discard for good"
          onConfirm={() => recovery.discardStranded(sessionId)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
};
