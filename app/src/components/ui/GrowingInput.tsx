import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { maxGrowth, typeStyles, type TypeStyle } from '../../theme/typeStyles';
import { usePalette } from '../../theme/usePalette';

export interface GrowingInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  kind?: TypeStyle;
  /** One line of text that wraps on screen: Enter finishes it, and a pasted line break becomes a space. */
  wraps?: boolean;
}

// A phone's input grows with its text by itself; a browser's needs telling.
const growing = { textAlignVertical: 'top', fieldSizing: 'content' } as const;
// A browser reads only `blurOnSubmit`, and a phone prefers `submitBehavior`.
const wrapping = {
  multiline: true,
  blurOnSubmit: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} as const;

export const GrowingInput = ({
  kind = 'body',
  wraps,
  style,
  onChangeText,
  ...props
}: GrowingInputProps) => {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={maxGrowth(kind)}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      style={[
        typeStyles[kind],
        {
          color: palette.text,
          flex: 1,
          minWidth: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        (wraps || props.multiline) && growing,
        style,
      ]}
      onChangeText={(text) =>
        onChangeText?.(wraps ? text.replace(/[\r\n]+/g, ' ') : text)
      }
      {...(wraps && wrapping)}
      {...props}
    />
  );
};
