import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, widths } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

interface BottomBarProps extends Pick<ViewProps, 'role'> {
  /** For full-size buttons, which wrap when the text is large. */
  padded?: boolean;
  children: ReactNode;
}

export const BottomBar = ({ padded, ...props }: BottomBarProps) => {
  const palette = usePalette();
  return (
    <View
      style={{
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: palette.divider,
        backgroundColor: palette.ground,
        paddingBottom: useSafeAreaInsets().bottom,
      }}
    >
      <View
        style={[styles.items, column(widths.form), padded && styles.padded]}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  items: { flexDirection: 'row', paddingHorizontal: space.sm },
  padded: {
    flexWrap: 'wrap',
    gap: space.sm,
    paddingVertical: 12,
    paddingHorizontal: space.md,
  },
});
