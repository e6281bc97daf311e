import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const looks = {
  primary: { fill: 'accent', ink: 'onFill' },
  secondary: { fill: 'accentWash', ink: 'accent' },
  plain: { fill: null, ink: 'accent' },
  danger: { fill: 'danger', ink: 'onFill' },
  plainDanger: { fill: null, ink: 'danger' },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof looks;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps) => {
  const palette = usePalette();
  const { fill, ink } = looks[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[fill] }],
        style,
      ]}
    >
      {busy ? (
        <Spinner tone={ink} />
      ) : (
        icon && <Glyph name={icon} tone={ink} size={18} />
      )}
      <ThemedText kind="strong" tone={ink} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  filled: { minHeight: TOUCH_TARGET + space.xs, paddingHorizontal: space.md },
  label: { textAlign: 'center' },
});
