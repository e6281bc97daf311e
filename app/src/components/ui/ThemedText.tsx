import { Text, type TextProps } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { maxGrowth, typeStyles, type TypeStyle } from '../../theme/typeStyles';
import { usePalette } from '../../theme/usePalette';

interface ThemedTextProps extends TextProps {
  kind?: TypeStyle;
  tone?: Tone;
}

export const ThemedText = ({
  kind = 'body',
  tone = 'text',
  style,
  ...props
}: ThemedTextProps) => (
  <Text
    maxFontSizeMultiplier={maxGrowth(kind)}
    style={[
      typeStyles[kind],
      { color: usePalette()[tone], flexShrink: 1 },
      style,
    ]}
    {...props}
  />
);
