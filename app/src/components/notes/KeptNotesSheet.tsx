import { siteDateAndTime } from '@work-photos/shared/format/siteTime';
import type { NoteVersion } from '@work-photos/shared/schemas/session';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { CopyTextButton } from '../ui/CopyTextButton';
import { LoadingState } from '../ui/LoadingState';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';

export const KeptNotesSheet = ({
  session,
  onClose,
}: {
  session: SessionView;
  onClose: () => void;
}) => {
  const { sessions } = useWorkspace();
  const toast = useToast();
  const palette = usePalette();
  const action = useAction();
  const { id, timeZone } = session;
  const {
    value: versions,
    error,
    setValue,
  } = useLoaded(useCallback(() => sessions.noteVersions(id), [sessions, id]));

  const restore = async (version: NoteVersion) => {
    const replaced = session.notes;
    await sessions.restoreNoteVersion(id, version);
    onClose();
    toast.show({
      text: 'Notes restored',
      undo: () => {
        const current = sessions.view(id).get();
        if (current) sessions.setNotes(id, replaced, current.notesUpdatedAt);
      },
    });
  };
  const dismiss = async (version: NoteVersion) => {
    await sessions.dismissNoteVersion(id, version.id);
    setValue((listed) => listed && listed.filter((other) => other !== version));
  };

  return (
    <Sheet title="Other versions" onClose={onClose}>
      <ThemedText tone="quiet">
        A later edit replaced this text. Restore brings it back, and Dismiss
        deletes it.
      </ThemedText>
      {!versions && !error && <LoadingState />}
      {versions?.map((version) => (
        <View
          key={version.id}
          style={[styles.version, { backgroundColor: palette.surface }]}
        >
          <ThemedText kind="small" tone="quiet">
            {`Written ${siteDateAndTime(version.updatedAt, timeZone)}`}
          </ThemedText>
          <ThemedText selectable>{version.notes}</ThemedText>
          <Row spread wrap style={styles.actions}>
            <Button
              look="plain"
              icon="rotate-ccw"
              label="Restore"
              onPress={() => action.run(() => restore(version))}
            />
            <CopyTextButton text={version.notes} />
            <Button
              look="plainDanger"
              label="Dismiss"
              onPress={() => action.run(() => dismiss(version))}
            />
          </Row>
        </View>
      ))}
      <Problem text={action.error ?? (versions ? null : error)} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  version: {
    gap: space.xs,
    padding: 12,
    paddingBottom: space.xs,
    borderRadius: radius.control,
  },
  actions: { marginHorizontal: -space.sm },
});
