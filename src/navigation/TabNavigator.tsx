import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountScreen } from '@/features/account/AccountScreen';
import { HomeScreen } from '@/features/deals/HomeScreen';
import { ForYouScreen } from '@/features/recommendations/ForYouScreen';
import { SavedScreen } from '@/features/saved/SavedScreen';
import { SearchScreen } from '@/features/search/SearchScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="ForYou" component={ForYouScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
