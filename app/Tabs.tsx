import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/common/TabBar';
import type { TabRoutes } from '@/types/navigation';
import { LearnScreen } from './learn/LearnScreen';
import { ScriptsScreen } from './scripts/ScriptsScreen';
import { StageScreen } from './stage/StageScreen';
import { WorkshopScreen } from './workshop/WorkshopScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Workshop"
      backBehavior="initialRoute"
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Workshop" component={WorkshopScreen} />
      <Tab.Screen name="Scripts" component={ScriptsScreen} />
      <Tab.Screen name="Stage" component={StageScreen} />
    </Tab.Navigator>
  );
}
