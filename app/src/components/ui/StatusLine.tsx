import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { maxGrowth, typeStyles } from '../../theme/typeStyles';
import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';

export interface Status {
  icon: GlyphName;
  text: string;
  tone?: Tone;
}

export const StatusLine = ({ icon, text, tone = 'quiet' }: Status) => {
  // The icon grows with the text, and stays level with its first line.
  const growth = Math.min(useWindowDimensions().fontScale, maxGrowth('small'));
  const { fontSize, lineHeight } = typeStyles.small;
  return (
    <View style={styles.line}>
      <View style={{ height: lineHeight * growth, justifyContent: 'center' }}>
        <Glyph name={icon} tone={tone} size={fontSize * growth} />
      </View>
      <ThemedText kind="small" tone={tone}>
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs + 2, flexShrink: 1 },
});
