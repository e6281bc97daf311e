import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface SettingRowProps {
  icon: GlyphName;
  label: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export const SettingRow = ({
  icon,
  label,
  detail,
  tone,
  onPress,
  children,
}: SettingRowProps) => {
  const style = [styles.row, { borderColor: usePalette().divider }];
  const content = (
    <>
      <Glyph name={icon} tone={tone ?? 'accent'} />
      <View style={styles.words}>
        <ThemedText kind="strong" tone={tone}>
          {label}
        </ThemedText>
        {detail ? (
          <ThemedText kind="small" tone="quiet">
            {detail}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
      <Glyph name="chevron-right" tone="outline" />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
