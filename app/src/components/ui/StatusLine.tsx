import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';

export interface Status {
  icon: GlyphName;
  text: string;
  tone?: Tone;
}

export const StatusLine = ({ icon, text, tone = 'quiet' }: Status) => (
  <View style={styles.line}>
    <View style={styles.icon}>
      <Glyph name={icon} tone={tone} size={14} />
    </View>
    <ThemedText kind="small" tone={tone}>
      {text}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs + 2, flexShrink: 1 },
  icon: { paddingTop: 3 },
});
