import { useLive } from '../../hooks/useLive';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../ui/Button';
import { CopyTextButton } from '../ui/CopyTextButton';
import { Notice } from '../ui/Notice';
import { UnsavedShotsNotice } from './UnsavedShotsNotice';

/** Shots and edits that go no further without the user. */
export const RecoveryNotices = () => {
  const { recovery } = useWorkspace();
  const { attempt } = useToast();
  return (
    <>
      <UnsavedShotsNotice />
      {useLive(recovery.refused).map(({ id, subject, reason, text }) => (
        <Notice
          key={id}
          icon="alert-triangle"
          tone="danger"
          text={`Not accepted by the server: ${subject}`}
          detail={reason}
        >
          <Button
            look="plain"
            label="Retry"
            onPress={() => attempt(recovery.retryRefused(id))}
          />
          {text ? <CopyTextButton text={text} /> : null}
          <Button
            look="plainDanger"
            label="Discard"
            onPress={() => attempt(recovery.discardRefused(id))}
          />
        </Notice>
      ))}
    </>
  );
};
