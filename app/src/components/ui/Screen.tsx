import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/usePalette';

interface ScreenProps {
  children: ReactNode;
  /** For an iOS modal, which starts below the status bar already. */
  belowStatusBar?: boolean;
}

/** The ground of a screen, clear of the notch. What ends the screen keeps clear of the home bar. */
export const Screen = ({ children, belowStatusBar }: ScreenProps) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: usePalette().ground,
        paddingTop: belowStatusBar ? 0 : top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
};
