import { countOf } from '@work-photos/shared/format/quantities';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useLoaded } from '../../hooks/useLoaded';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { LoadingState } from '../ui/LoadingState';
import { Problem } from '../ui/Problem';

export const DeleteSessionSheet = ({
  session: { id, title },
  onClose,
}: {
  session: SessionView;
  onClose: () => void;
}) => {
  const { sessions } = useWorkspace();
  const { value: counts, error } = useLoaded(
    useCallback(() => sessions.previewDelete(id), [sessions, id]),
  );
  const unsent = counts?.pending ? ` (${counts.pending} not uploaded yet)` : '';
  return (
    <ConfirmSheet
      title="Delete this session?"
      consequence={
        counts &&
        `${title} goes for good, with its ${countOf(counts.uploaded + counts.pending, 'photo')}${unsent} and its notes. Its links stop working.`
      }
      action="Delete"
      onConfirm={() => sessions.remove(id).then(() => router.dismissTo('/'))}
      onClose={onClose}
    >
      {!counts && (error ? <Problem text={error} /> : <LoadingState />)}
    </ConfirmSheet>
  );
};
