import { limits } from '@work-photos/shared/limits';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SaveStatus, SessionView } from '../../sync/views';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StatusLine, type Status } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';
import { KeptNotesNotice } from './KeptNotesNotice';

const COUNTER_FROM = limits.notesLength - 500;

const statuses: Record<SaveStatus, Status> = {
  saving: { icon: 'smartphone', text: 'Saving' },
  saved: { icon: 'smartphone', text: 'Saved on this device' },
  syncing: { icon: 'refresh-cw', text: 'Syncing' },
  synced: { icon: 'check', text: 'Synced' },
  unsaved: {
    icon: 'alert-triangle',
    tone: 'danger',
    text: 'Not saved: this device may be full',
  },
};

export const NotesEditor = ({ session }: { session: SessionView }) => {
  const { sessions } = useWorkspace();
  const { id, notes, notesUpdatedAt, notesStatus } = session;
  const { input, draft, overflow } = useAutosave({
    stored: { text: notes, stamp: notesUpdatedAt },
    maxLength: limits.notesLength,
    save: (text, from) => sessions.setNotes(id, text, from.stamp),
  });

  // When another device deletes the session, what was being typed is offered back, even if it had synced.
  const rescueTyping = useEffectEvent(() => {
    if (draft && draft.text !== draft.from.text && !sessions.view(id).get())
      sessions.setNotes(id, draft.text, draft.from.stamp);
  });
  useEffect(() => () => rescueTyping(), []);

  const overtaken =
    notesStatus === 'synced' &&
    input.value !== notes &&
    sessions.view(id).get()?.notes === notes;
  const { length } = input.value;

  return (
    <View style={{ gap: space.sm }}>
      <TextField
        multiline
        filled
        label="Notes"
        placeholder="What you found, what you did, what is left"
        aside={
          !overtaken &&
          (length > 0 || notesStatus !== 'synced') && (
            <StatusLine {...statuses[notesStatus]} />
          )
        }
        hint={
          length >= COUNTER_FROM
            ? `${length.toLocaleString('en-US')} / ${limits.notesLength.toLocaleString('en-US')}`
            : undefined
        }
        error={overflow}
        style={styles.notes}
        {...input}
      />
      {overtaken && (
        <Notice icon="refresh-cw" text="Changed on another device">
          <Button
            look="plain"
            label="Show the latest"
            onPress={() => Keyboard.dismiss()}
          />
        </Notice>
      )}
      <KeptNotesNotice session={session} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Short enough to stand whole above the keyboard of a small phone.
  notes: { minHeight: 70, maxHeight: 180 },
});
