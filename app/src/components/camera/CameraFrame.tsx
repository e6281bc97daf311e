import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkroom, palettes } from '../../theme/palettes';
import { HEADER_HEIGHT } from '../ui/HeaderBar';

const CONTROLS_HEIGHT = 164;

/** The whole 3:4 frame, as wide as fits. On a short screen the controls lie over its foot. */
export const CameraFrame = ({
  shooting,
  children,
}: {
  shooting: boolean;
  children: ReactNode;
}) => {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = window.height - top - bottom - HEADER_HEIGHT;
  const clearHeight =
    window.width > window.height ? room - CONTROLS_HEIGHT : room;
  const width = Math.min(window.width, (clearHeight * 3) / 4);
  const height = (width * 4) / 3;
  const spare = Math.max(0, room - CONTROLS_HEIGHT - height);
  return (
    <View
      style={[
        styles.frame,
        { width, height, top: top + HEADER_HEIGHT + spare / 2 },
      ]}
    >
      {children}
      {shooting && <View style={styles.blink} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: palettes.dark.ground,
  },
  blink: {
    position: 'absolute',
    inset: 0,
    opacity: 0.4,
    backgroundColor: darkroom.ground,
  },
});
