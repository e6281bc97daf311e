import { countOf } from '@work-photos/shared/format/quantities';
import { siteDateAndTime } from '@work-photos/shared/format/siteTime';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { describeUploads } from '../photos/describeUploads';
import { Thumbnail } from '../photos/Thumbnail';
import { StatusLine } from '../ui/StatusLine';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const COVER = 96;

interface SessionCardProps {
  sessionId: string;
  /** Puts a wide cover above the words. */
  stacked: boolean;
}

export const SessionCard = ({ sessionId, stacked }: SessionCardProps) => {
  const session = useSession(sessionId);
  const online = useOnline();
  const palette = usePalette();
  if (!session) return <View style={styles.card} />;
  const { title, address, startedAt, timeZone, photoCount, uploads } = session;

  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(`/session/${sessionId}`)}
      style={[styles.card, stacked ? styles.stack : styles.row]}
    >
      <Thumbnail
        source={session.cover}
        style={stacked ? styles.wideCover : styles.cover}
      />
      <View style={[styles.words, !stacked && styles.wordsBeside]}>
        <ThemedText kind="subtitle" numberOfLines={2}>
          {title}
        </ThemedText>
        {session.titleTyped && address !== '' && address !== title && (
          <ThemedText kind="small" tone="quiet" numberOfLines={1}>
            {address}
          </ThemedText>
        )}
        <ThemedText kind="small" tone="quiet">
          {siteDateAndTime(startedAt, timeZone)}
        </ThemedText>
        {(photoCount === 0 || uploads.pending > 0) && (
          <StatusLine icon="image" text={countOf(photoCount, 'photo')} />
        )}
        {photoCount > 0 && (
          <StatusLine {...describeUploads(uploads, photoCount, online)} />
        )}
        {session.noteVersionCount > 0 && (
          <StatusLine
            icon="file-text"
            tone="warning"
            text="Other notes to review"
          />
        )}
      </View>
      {session.status === 'active' && (
        <View style={[styles.tag, { backgroundColor: palette.accent }]}>
          <ThemedText kind="badge" tone="onFill">
            Active
          </ThemedText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: COVER + space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  row: { flexDirection: 'row', gap: 12 },
  stack: { gap: space.sm, paddingBottom: space.md },
  wideCover: { aspectRatio: 3 / 2, borderRadius: radius.control },
  cover: { width: COVER, height: COVER, borderRadius: radius.control },
  words: { gap: 2 },
  wordsBeside: { flex: 1, justifyContent: 'center' },
  tag: {
    position: 'absolute',
    left: space.md,
    top: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
});
