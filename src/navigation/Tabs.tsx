import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DriftScreen } from '@/features/drift/screens/DriftScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { useTrialEndNotice } from '@/features/pro/hooks/useTrialEndNotice';
import { ReviewScreen } from '@/features/review/screens/ReviewScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { useWidgetLinks } from '@/features/widgets/hooks/useWidgetLinks';
import type { TabRoutes } from '@/lib/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useWidgetLinks();
  useTrialEndNotice();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Drift" component={DriftScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
