import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMoneyRequestOutcome } from '../hooks/useMoneyRequestOutcome';
import { useLanguageSync } from '../i18n/useLanguageSync';
import { usePushNotifications } from '../push/usePushNotifications';
import CardScreen from '../screens/card/CardScreen';
import HomeScreen from '../screens/home/HomeScreen';
import MovementsScreen from '../screens/movements/MovementsScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import { usePresencePublisher } from '../screens/transfer/usePresencePublisher';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

const MainTabs = () => {
  // The tabs stay mounted under every other screen while the app is unlocked.
  useMoneyRequestOutcome();
  usePushNotifications();
  usePresencePublisher();
  useLanguageSync();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen component={HomeScreen} name="Home" />
      <Tab.Screen component={MovementsScreen} name="Movements" />
      <Tab.Screen component={CardScreen} name="Card" />
      <Tab.Screen component={ProfileScreen} name="Profile" />
    </Tab.Navigator>
  );
};

export default MainTabs;
