import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../components/layout/TabBar';
import { useLaunchNavigation } from '../../hooks/useLaunchNavigation';

export default function TabsLayout() {
  useLaunchNavigation();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
