import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { authAtom } from '../../atoms/authAtom';
import { engine } from '../../atoms/engine';
import { useSoleEngine } from '../../hooks/useSoleEngine';
import { bundledFaces } from '../../theme/typeStyles';
import { LoadingState } from '../ui/LoadingState';
import { CrashGuard } from './CrashGuard';
import { Interruption } from './Interruption';

export const RootNavigator = () => {
  const { displaced, reclaim } = useSoleEngine();
  const auth = useAtomValue(authAtom);
  const [fontsLoaded, fontError] = useFonts(bundledFaces);
  const ready =
    (fontsLoaded || fontError !== null) && auth.status !== 'loading';

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (displaced)
    return (
      <Interruption
        icon="layers"
        title="Open in another tab"
        detail="Work Photos runs in one tab at a time. Everything from this one is saved."
        action="Use here"
        onPress={reclaim}
      />
    );
  if (!ready) return <LoadingState />;
  if (auth.status === 'unreadable')
    return (
      <Interruption
        icon="lock"
        title="Your work could not be opened"
        detail={`Nothing was deleted. Unlock the device and try again.\n\n${auth.message}`}
        action="Try again"
        onPress={() => void engine.start()}
      />
    );

  const signedIn = auth.status === 'signedIn';
  return (
    <CrashGuard>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(work)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </CrashGuard>
  );
};
