import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWorkspace } from '../../hooks/useWorkspace';
import { cameraRoute } from '../camera/cameraRoute';
import { BarButton } from '../ui/BarButton';
import { BottomBar } from '../ui/BottomBar';

export const MainTabs = ({ state, navigation }: BottomTabBarProps) => {
  const { sessions } = useWorkspace();
  const tab = (name: string) => {
    const selected = state.routes[state.index]?.name === name;
    return {
      selected,
      tone: selected ? 'accent' : 'quiet',
      onPress: () => navigation.navigate(name),
    } as const;
  };
  return (
    <BottomBar role="tablist">
      <BarButton icon="folder" label="Sessions" {...tab('index')} />
      {/* The camera takes the whole screen, so it opens over the tabs. */}
      <BarButton
        icon="camera"
        label="Camera"
        {...tab('camera')}
        onPress={() => router.navigate(cameraRoute(sessions.activeId.get()))}
      />
      <BarButton icon="settings" label="Settings" {...tab('settings')} />
    </BottomBar>
  );
};
