import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '@/config/routes';
import { TodayScreen } from '@/screens/TodayScreen';
import { lateScreen } from './lateScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const History = lateScreen(async () => (await import('@/screens/HistoryScreen')).HistoryScreen);
const Patterns = lateScreen(async () => (await import('@/screens/PatternsScreen')).PatternsScreen);
const Companion = lateScreen(
  async () => (await import('@/screens/CompanionScreen')).CompanionScreen,
);
const Settings = lateScreen(async () => (await import('@/screens/SettingsScreen')).SettingsScreen);

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={History} />
      <Tab.Screen name="Patterns" component={Patterns} />
      <Tab.Screen name="Companion" component={Companion} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
