import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} backBehavior="history" screenOptions={{ headerShown: false }} />
  );
}
