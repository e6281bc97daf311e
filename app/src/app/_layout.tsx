import {
  DarkTheme,
  DefaultTheme,
  SplashScreen,
  ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootNavigator } from '../components/shell/RootNavigator';
import { palettes } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const palette = usePalette();
  const theme = palette === palettes.dark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider
          value={{
            ...theme,
            colors: { ...theme.colors, background: palette.ground },
          }}
        >
          <StatusBar style="auto" />
          <View
            role="main"
            style={{ flex: 1, backgroundColor: palette.ground }}
          >
            <RootNavigator />
          </View>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
