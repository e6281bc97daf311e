import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface BarButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  /** Makes it a tab. */
  selected?: boolean;
}

/** An icon over its word, for a bottom bar. */
export const BarButton = ({
  icon,
  label,
  onPress,
  tone,
  disabled,
  selected,
}: BarButtonProps) => (
  <Touchable
    role={selected === undefined ? 'button' : 'tab'}
    aria-label={label}
    aria-selected={selected}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Glyph name={icon} tone={tone} size={22} />
    <ThemedText kind="badge" tone={tone} style={styles.label}>
      {label}
    </ThemedText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  label: { textAlign: 'center' },
});
