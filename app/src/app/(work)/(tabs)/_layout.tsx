import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { MainTabs } from '../../../components/shell/MainTabs';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={({ navigation }) => ({
        headerShown: false,
        // A browser would leave the other tab's controls within reach of the Tab key.
        sceneStyle: Platform.OS === 'web' &&
          !navigation.isFocused() && { display: 'none' },
      })}
      tabBar={(props) => <MainTabs {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="camera" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
