import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { GrowingInput, type GrowingInputProps } from './GrowingInput';
import { Problem } from './Problem';
import { Row } from './Row';
import { ThemedText } from './ThemedText';

export interface TextFieldProps extends GrowingInputProps {
  label: string;
  /** Stands in the box, in place of a visible label. */
  icon?: GlyphName;
  /** A tinted box with no outline, for text that is read more often than typed. */
  filled?: boolean;
  error?: string | null;
  hint?: string;
  /** At the end of the label's line. */
  aside?: ReactNode;
  /** At the end of the box. */
  trailing?: ReactNode;
}

export const TextField = ({
  label,
  icon,
  filled = icon !== undefined,
  error,
  hint,
  aside,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) => {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingEdge = filled ? palette.surface : palette.outline;
  const edge = focused ? palette.accent : restingEdge;
  return (
    <View style={styles.field}>
      {!icon && (
        <Row spread wrap>
          <ThemedText kind="label">{label}</ThemedText>
          {aside}
        </Row>
      )}
      <View
        style={[
          styles.box,
          { borderColor: error ? palette.danger : edge },
          focused && {
            boxShadow: `0 0 0 1px ${error ? palette.danger : edge}`,
          },
          filled && { backgroundColor: palette.surface },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Glyph name={icon} tone="quiet" size={18} />
          </View>
        )}
        <GrowingInput
          aria-label={label}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      <Problem text={error} />
      {hint && !error ? (
        <ThemedText kind="small" tone="quiet">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  icon: { paddingLeft: 12, marginRight: -space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingTop: 13,
    paddingBottom: 13,
  },
});
