import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSessionIds } from '../../hooks/useSessionIds';
import type { SessionFilter } from '../../sync/views';
import { column, space, widths } from '../../theme/metrics';
import { SyncSummary } from '../shell/SyncSummary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ThemedText } from '../ui/ThemedText';
import { AccountNotices } from './AccountNotices';
import { NoSessions } from './NoSessions';
import { SessionCard } from './SessionCard';
import { SessionFilters } from './SessionFilters';
import { StartSessionButton } from './StartSessionButton';

const CARD_WIDTH = 270;
// Beyond this, words beside a cover would have too little room.
const LARGE_TEXT = 1.4;
const unfiltered: SessionFilter = { query: '', from: null, to: null };
// FlashList would otherwise hold its place, and hide a new session above the top.
const followTop = { disabled: true };

export const SessionsScreen = () => {
  const [filter, setFilter] = useState(unfiltered);
  const applied = useDeferredValue(filter);
  const ids = useSessionIds(applied);
  const list = useRef<FlashListRef<string>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [applied]);
  const pullToRefresh = usePullToRefresh();
  const { width, fontScale } = useWindowDimensions();
  const columns =
    width < widths.reading
      ? 1
      : Math.max(
          1,
          Math.floor(Math.min(width, widths.list) / (CARD_WIDTH * fontScale)),
        );
  const hasSessions = ids.length > 0 || Object.values(filter).some(Boolean);

  return (
    <Screen>
      <View style={[styles.page, column(widths.list)]}>
        <View style={styles.heading}>
          <Row spread wrap>
            <ThemedText role="heading" kind="display">
              Sessions
            </ThemedText>
            <SyncSummary />
          </Row>
          {hasSessions && (
            <SessionFilters filter={filter} onChange={setFilter} />
          )}
        </View>
        <FlashList
          ref={list}
          data={ids}
          numColumns={columns}
          keyExtractor={(id) => id}
          renderItem={({ item }) => (
            <SessionCard
              sessionId={item}
              stacked={columns > 1 || fontScale > LARGE_TEXT}
            />
          )}
          maintainVisibleContentPosition={followTop}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={AccountNotices}
          ListEmptyComponent={
            <View style={styles.empty}>
              {hasSessions ? (
                <EmptyState
                  icon="search"
                  title="No matching sessions"
                  detail="Try fewer words, or other dates."
                >
                  <Button
                    look="secondary"
                    label="Show all sessions"
                    onPress={() => setFilter(unfiltered)}
                  />
                </EmptyState>
              ) : (
                <NoSessions />
              )}
            </View>
          }
          {...pullToRefresh}
        />
        {hasSessions && <StartSessionButton style={styles.floating} />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  heading: { gap: 12, padding: space.md, paddingBottom: space.xs },
  list: { paddingBottom: 96 },
  empty: { paddingTop: 2 * space.xl },
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.28)',
  },
});
