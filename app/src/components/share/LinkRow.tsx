import { countOf } from '@work-photos/shared/format/quantities';
import type { ShareLink } from '@work-photos/shared/schemas/link';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { CopyTextButton } from '../ui/CopyTextButton';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { ThemedText } from '../ui/ThemedText';
import { describeExpiry } from './describeExpiry';

export const LinkRow = ({
  link,
  onRevoke,
}: {
  link: ShareLink;
  onRevoke: () => void;
}) => (
  <View style={[styles.row, { borderColor: usePalette().divider }]}>
    <ThemedText kind="subtitle" numberOfLines={2}>
      {link.title}
    </ThemedText>
    <StatusLine
      icon="image"
      text={`${link.scope === 'session' ? 'Whole session' : 'Selection'} · ${countOf(link.photoIds.length, 'photo')}`}
    />
    <StatusLine icon="clock" text={describeExpiry(link)} />
    <Row spread wrap>
      <StatusLine icon="eye" text={countOf(link.viewCount, 'view')} />
      <Row wrap style={styles.actions}>
        <CopyTextButton text={link.url} />
        <Button
          look="plainDanger"
          icon="slash"
          label="Revoke"
          onPress={onRevoke}
        />
      </Row>
    </Row>
  </View>
);

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    marginHorizontal: space.md,
    paddingTop: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  actions: { marginRight: -space.sm, flexShrink: 1 },
});
