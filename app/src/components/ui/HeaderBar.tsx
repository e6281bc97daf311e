import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { GlyphButton } from './GlyphButton';
import { goBack } from './goBack';
import { ThemedText } from './ThemedText';

interface HeaderBarProps {
  title?: string;
  detail?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  children?: ReactNode;
}

export const HEADER_HEIGHT = 56;

export const HeaderBar = ({
  title,
  detail,
  leading,
  children,
}: HeaderBarProps) => (
  <View style={styles.bar}>
    {leading ?? <GlyphButton icon="arrow-left" label="Back" onPress={goBack} />}
    <View style={styles.words}>
      {title ? (
        <ThemedText
          role="heading"
          kind="subtitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </ThemedText>
      ) : null}
      {detail ? (
        <ThemedText
          kind="small"
          tone="quiet"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {detail}
        </ThemedText>
      ) : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  words: { flex: 1, paddingHorizontal: space.xs },
});
