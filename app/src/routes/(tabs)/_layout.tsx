import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../shell/TabBar';
import { TabScene } from '../../shell/TabScene';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    />
  );
}
