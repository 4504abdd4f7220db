import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import FriendsScreen from '../screens/FriendsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StatsScreen from '../screens/StatsScreen';
import TodayScreen from '../screens/TodayScreen';
import {selectNewFollowerCount} from '../store/friends/followsSlice';
import {linkOpened, selectPendingLink} from '../store/pendingLinkSlice';
import FloatingTabBar from './FloatingTabBar';
import type {AppScreenProps, MainTabParamList} from './types';

const Tabs = createBottomTabNavigator<MainTabParamList>();

const renderTabBar = (props: BottomTabBarProps) => (
  <FloatingTabBar {...props} />
);

const MainTabs = ({navigation}: AppScreenProps<'MainTabs'>) => {
  const dispatch = useAppDispatch();
  const pendingLink = useAppSelector(selectPendingLink);
  const newFollowerCount = useAppSelector(selectNewFollowerCount);

  useEffect(() => {
    if (pendingLink) {
      navigation.popTo('MainTabs', {...pendingLink});
      dispatch(linkOpened());
    }
  }, [dispatch, navigation, pendingLink]);

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen
        name="Friends"
        component={FriendsScreen}
        options={{tabBarBadge: newFollowerCount || undefined}}
      />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
};

export default MainTabs;
