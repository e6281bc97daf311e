import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, widths } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

interface BottomBarProps extends Pick<ViewProps, 'role' | 'style'> {
  children: ReactNode;
}

export const BottomBar = ({ style, ...props }: BottomBarProps) => {
  const palette = usePalette();
  return (
    <View
      style={{
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: palette.divider,
        paddingBottom: useSafeAreaInsets().bottom,
      }}
    >
      <View style={[styles.items, column(widths.form), style]} {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  items: { flexDirection: 'row', paddingHorizontal: space.sm },
});
