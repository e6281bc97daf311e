import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { PhotoListView, PhotoView, SessionView } from '../../sync/views';
import { widths } from '../../theme/metrics';
import { PhotoActions } from '../photos/PhotoActions';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { HeaderBar } from '../ui/HeaderBar';
import { Screen } from '../ui/Screen';
import { GridHeader } from './GridHeader';
import { PhotoGrid } from './PhotoGrid';
import { SessionButtons } from './SessionButtons';
import { SessionFacts } from './SessionFacts';
import { SessionHeader } from './SessionHeader';

const SIDE_PANE = 400;

export const SessionDetail = ({
  session,
  list,
}: {
  session: SessionView;
  list: PhotoListView;
}) => {
  const { width } = useWindowDimensions();
  const twoPanes = width >= widths.twoPanes;
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const chosen = useMemo(
    () => (selection ? list.photos.filter(({ id }) => selection.has(id)) : []),
    [list, selection],
  );
  const stopSelecting = () => setSelection(null);
  // Android's Back ends the selection before it leaves the screen.
  usePreventRemove(selection !== null, stopSelecting);

  const toggle = useCallback(
    ({ id }: PhotoView) =>
      setSelection((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  const sessionId = session.id;
  const selecting = selection !== null;
  const header = useMemo(
    () => (
      <GridHeader
        sessionId={sessionId}
        withFacts={!twoPanes}
        onSelect={selecting ? undefined : () => setSelection(new Set())}
      />
    ),
    [sessionId, twoPanes, selecting],
  );

  return (
    <Screen>
      {selection ? (
        <HeaderBar
          title={`${chosen.length} selected`}
          leading={
            <GlyphButton
              icon="x"
              label="Stop selecting"
              onPress={stopSelecting}
            />
          }
        >
          <Button
            look="plain"
            label="Select all"
            onPress={() =>
              setSelection(new Set(list.photos.map(({ id }) => id)))
            }
          />
        </HeaderBar>
      ) : (
        <SessionHeader session={session} />
      )}
      <View style={styles.panes}>
        {twoPanes && (
          <View style={{ width: SIDE_PANE }}>
            <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
              <SessionFacts session={session} />
            </KeyboardAwareScrollView>
          </View>
        )}
        <View style={styles.grid}>
          <PhotoGrid
            list={list}
            width={twoPanes ? width - SIDE_PANE : width}
            selection={selection}
            onToggle={toggle}
            header={header}
          />
        </View>
      </View>
      {selection ? (
        <PhotoActions
          session={session}
          chosen={chosen}
          onDeleted={stopSelecting}
        />
      ) : (
        <SessionButtons session={session} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  grid: { flex: 1 },
});
