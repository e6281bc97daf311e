import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export const GlyphButton = ({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: GlyphButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Glyph name={icon} tone={tone} size={22} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
