import { siteDate, siteTime } from '@work-photos/shared/format/siteTime';
import { StyleSheet, View } from 'react-native';
import type { SessionView } from '../../sync/views';
import { space } from '../../theme/metrics';
import { NotesEditor } from '../notes/NotesEditor';
import { RecoveryNotices } from '../recovery/RecoveryNotices';
import { ThemedText } from '../ui/ThemedText';
import { AddressEditor } from './AddressEditor';
import { TitleEditor } from './TitleEditor';

const describeTimes = ({ startedAt, endedAt, timeZone }: SessionView) => {
  const day = siteDate(startedAt, timeZone);
  const start = siteTime(startedAt, timeZone);
  if (!endedAt) return `${day} · Active since ${start}`;
  const endDay = siteDate(endedAt, timeZone);
  return `${day} · ${start} to ${endDay === day ? '' : `${endDay}, `}${siteTime(endedAt, timeZone)}`;
};

export const SessionFacts = ({ session }: { session: SessionView }) => (
  <View style={styles.facts}>
    <View>
      <TitleEditor session={session} />
      <ThemedText kind="small" tone="quiet">
        {describeTimes(session)}
      </ThemedText>
    </View>
    <RecoveryNotices />
    <AddressEditor session={session} />
    <NotesEditor session={session} />
  </View>
);

const styles = StyleSheet.create({
  facts: { gap: 12, paddingHorizontal: space.md, paddingBottom: space.sm },
});
