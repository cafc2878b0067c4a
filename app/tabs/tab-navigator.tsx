import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/app/routes';
import { HomeScreen } from '@/app/tabs/home-screen';
import { SearchScreen } from '@/app/tabs/search-screen';
import { SettingsScreen } from '@/app/tabs/settings-screen';
import { TabBar } from '@/app/tabs/tab-bar';
import { TimelineScreen } from '@/app/tabs/timeline-screen';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { useLaunchRecovery } from '@/hooks/use-launch-recovery';
import { AuthorizationProvider } from '@/providers/authorization-provider';

const Tab = createBottomTabNavigator<TabParamList>();

/** The first route of the stack, so it stays mounted for as long as the app runs. */
export function TabNavigator(): ReactNode {
  useEntitlementRefresh();
  useLaunchRecovery();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AuthorizationProvider>{children}</AuthorizationProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
