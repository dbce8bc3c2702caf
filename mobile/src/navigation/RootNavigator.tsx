import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo, type ReactElement } from 'react';
import InboxNotifier from '../components/inbox/InboxNotifier';
import { accountRoutes } from '../screens/account/routes';
import { alertRoutes } from '../screens/alerts/routes';
import { marketRoutes } from '../screens/markets/routes';
import { newsRoutes } from '../screens/news/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { securityRoutes } from '../screens/security/routes';
import { tradeRoutes } from '../screens/trade/routes';
import { useSession } from '../store/session';
import { navigationTheme } from './navigationTheme';
import { renderScreenLayout } from './ScreenVisibility';
import TabNavigator from './TabNavigator';
import type { AreaRoutes, RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

const ROUTES: AreaRoutes = {
  Tabs: TabNavigator,
  ...accountRoutes,
  ...alertRoutes,
  ...marketRoutes,
  ...newsRoutes,
  ...onboardingRoutes,
  ...securityRoutes,
  ...tradeRoutes,
};

/** Leaving onboarding then lands on Account, which offers to resume it. */
const ONBOARDING_STATE: InitialState = {
  routes: [{ name: 'Tabs', params: { screen: 'Account' } }, { name: 'Onboarding' }],
};

function RootNavigator(): ReactElement {
  const initialState = useSession().opensOnboarding ? ONBOARDING_STATE : undefined;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      <InboxNotifier />
    </NavigationContainer>
  );
}

export default memo(RootNavigator);
