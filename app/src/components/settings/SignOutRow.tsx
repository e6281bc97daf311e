import { countOf } from '@work-photos/shared/format/quantities';
import { useState } from 'react';
import { engine } from '../../atoms/engine';
import { useToast } from '../../hooks/useToast';
import { useUnsavedShots } from '../../hooks/useUnsavedShots';
import { useWorkspace } from '../../hooks/useWorkspace';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SettingRow } from './SettingRow';

export const SignOutRow = () => {
  const { unsent } = useWorkspace();
  const { shots } = useUnsavedShots();
  const { attempt } = useToast();
  const [unsentWork, setUnsentWork] = useState('');

  const signOut = () => {
    const { pending, edits } = unsent.get();
    const photos = pending + shots.length;
    const work = [
      photos > 0 && countOf(photos, 'photo'),
      edits > 0 && countOf(edits, 'change'),
    ]
      .filter(Boolean)
      .join(' and ');
    if (work) setUnsentWork(work);
    else attempt(engine.signOut());
  };

  return (
    <>
      <SettingRow icon="log-out" label="Sign out" onPress={signOut} />
      {unsentWork !== '' && (
        <ConfirmSheet
          title="Sign out with unsent work?"
          consequence={`Not on your server yet: ${unsentWork}. This work stays on this device only, and is sent when you next sign in here.`}
          action="Sign out anyway"
          onConfirm={() => engine.signOut()}
          onClose={() => setUnsentWork('')}
        />
      )}
    </>
  );
};
