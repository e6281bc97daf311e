import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { darkroom } from '../../theme/palettes';
import { AlwaysDark } from '../../theme/usePalette';

/** The black ground of the camera and the viewer. */
export const Darkroom = ({ children }: { children: ReactNode }) => (
  <AlwaysDark value>
    {useIsFocused() && <StatusBar style="light" />}
    <View
      style={{ flex: 1, overflow: 'hidden', backgroundColor: darkroom.ground }}
    >
      {children}
    </View>
  </AlwaysDark>
);
