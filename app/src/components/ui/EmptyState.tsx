import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  detail: string;
  /** 1 when it is all that the screen holds. */
  headingLevel?: 1 | 2;
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. */
export const EmptyState = ({
  icon,
  title,
  detail,
  headingLevel = 2,
  children,
}: EmptyStateProps) => (
  <View style={[styles.state, column(400)]}>
    <View style={[styles.badge, { backgroundColor: usePalette().accentWash }]}>
      <Glyph name={icon} tone="accent" size={28} />
    </View>
    <ThemedText
      role="heading"
      aria-level={headingLevel}
      kind="title"
      style={styles.centred}
    >
      {title}
    </ThemedText>
    <ThemedText tone="quiet" style={[styles.centred, styles.detail]}>
      {detail}
    </ThemedText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  badge: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  centred: { textAlign: 'center' },
  detail: { marginBottom: space.sm },
});
