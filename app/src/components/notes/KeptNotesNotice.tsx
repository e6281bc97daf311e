import { countOf } from '@work-photos/shared/format/quantities';
import { useState } from 'react';
import type { SessionView } from '../../sync/views';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { KeptNotesSheet } from './KeptNotesSheet';

export const KeptNotesNotice = ({ session }: { session: SessionView }) => {
  const [reviewing, setReviewing] = useState(false);
  const count = session.noteVersionCount;
  if (count === 0) {
    if (reviewing) setReviewing(false);
    return null;
  }
  return (
    <>
      <Notice
        icon="file-text"
        text="Two devices edited these notes"
        detail={`Nothing was lost: ${countOf(count, 'other version')} kept`}
      >
        <Button
          look="plain"
          label="Review"
          onPress={() => setReviewing(true)}
        />
      </Notice>
      {reviewing && (
        <KeptNotesSheet session={session} onClose={() => setReviewing(false)} />
      )}
    </>
  );
};
