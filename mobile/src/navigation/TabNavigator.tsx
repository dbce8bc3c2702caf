import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import AccountScreen from '../screens/account/AccountScreen';
import ChartScreen from '../screens/chart/ChartScreen';
import MarketsScreen from '../screens/markets/MarketsScreen';
import NewsScreen from '../screens/news/NewsScreen';
import TradeScreen from '../screens/trade/TradeScreen';
import { renderScreenLayout } from './ScreenVisibility';
import TabBar from './TabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Markets" component={MarketsScreen} />
      <Tabs.Screen name="Chart" component={ChartScreen} />
      <Tabs.Screen name="Trade" component={TradeScreen} />
      <Tabs.Screen name="News" component={NewsScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
