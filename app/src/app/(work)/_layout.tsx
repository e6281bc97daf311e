import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { Platform } from 'react-native';
import { authAtom } from '../../atoms/authAtom';
import { BackgroundDuties } from '../../components/shell/BackgroundDuties';
import { ScreenSlot } from '../../components/shell/ScreenSlot';
import { Toast } from '../../components/shell/Toast';
import { WorkspaceContext } from '../../hooks/useWorkspace';

export const unstable_settings = { anchor: '(tabs)' };

// In a browser the stack would take covered screens out of the layout, and a
// FlashList whose rows then measure nothing mounts all of them.
const browserPresentation =
  Platform.OS === 'web' ? 'transparentModal' : undefined;

export default function WorkLayout() {
  const auth = useAtomValue(authAtom);
  if (auth.status !== 'signedIn') return null;
  return (
    <WorkspaceContext value={auth.workspace}>
      <BackgroundDuties />
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: browserPresentation,
        }}
        screenLayout={({ children }) => <ScreenSlot>{children}</ScreenSlot>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="start"
          options={{ presentation: browserPresentation ?? 'modal' }}
        />
        <Stack.Screen
          name="session/[sessionId]/camera"
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen
          name="session/[sessionId]/photo/[photoId]"
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      </Stack>
      <Toast />
    </WorkspaceContext>
  );
}
