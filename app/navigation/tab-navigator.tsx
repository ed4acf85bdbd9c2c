import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';

import { HasTabBarContext } from '@/components/ui/screen';

import { RouteStack } from './stack';
import { TabBar } from './tab-bar';
import { getTabRoutes, TABS } from './tab-definitions';

const Tab = createBottomTabNavigator<ParamListBase>();

export function TabNavigator() {
  return (
    <HasTabBarContext value>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map((tab) => (
          <Tab.Screen key={tab.name} name={tab.name}>
            {() => <RouteStack routes={getTabRoutes(tab)} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </HasTabBarContext>
  );
}
