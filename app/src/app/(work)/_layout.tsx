import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { authAtom } from '../../atoms/authAtom';
import { BackgroundDuties } from '../../components/shell/BackgroundDuties';
import { CrashGuard } from '../../components/shell/CrashGuard';
import { Toast } from '../../components/shell/Toast';
import { WorkspaceContext } from '../../hooks/useWorkspace';

export const unstable_settings = { anchor: '(tabs)' };

export default function WorkLayout() {
  const auth = useAtomValue(authAtom);
  if (auth.status !== 'signedIn') return null;
  return (
    <WorkspaceContext value={auth.workspace}>
      <BackgroundDuties />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="start" options={{ presentation: 'modal' }} />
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
