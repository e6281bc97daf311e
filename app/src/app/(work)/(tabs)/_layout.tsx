import { Tabs } from 'expo-router/js-tabs';
import { MainTabs } from '../../../components/shell/MainTabs';
import { ScreenSlot } from '../../../components/shell/ScreenSlot';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenSlot>{children}</ScreenSlot>}
      tabBar={(props) => <MainTabs {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="camera" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
