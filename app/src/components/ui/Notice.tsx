import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Glyph } from './Glyph';
import { Row } from './Row';
import type { Status } from './StatusLine';
import { ThemedText } from './ThemedText';

interface NoticeProps extends Status {
  detail?: string | null;
  /** Plain buttons. */
  children?: ReactNode;
}

export const Notice = ({
  icon,
  text,
  tone = 'warning',
  detail,
  children,
}: NoticeProps) => (
  <View
    role="status"
    style={[styles.notice, { backgroundColor: usePalette().surface }]}
  >
    <Glyph name={icon} tone={tone} />
    <View style={styles.words}>
      <ThemedText kind="label" tone={tone}>
        {text}
      </ThemedText>
      {detail ? (
        <ThemedText kind="small" tone="quiet" numberOfLines={6}>
          {detail}
        </ThemedText>
      ) : null}
      {children ? (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </View>
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2 },
  actions: { marginLeft: -space.sm, marginBottom: -space.sm },
});
