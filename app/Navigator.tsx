import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StartLinkPrompt } from '../src/components/surfaces/StartLinkPrompt';
import { useTheme } from '../src/contexts/ThemeContext';
import { useReminderNavigation } from '../src/hooks/useReminderNavigation';
import type { RouteParamList } from '../src/types/navigation';
import { RouteLayout } from './RouteLayout';
import { ROUTE_NAMES, SCREENS } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<RouteParamList>();

export function Navigator(): ReactNode {
  const { colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParamList>();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <Tab.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {ROUTE_NAMES.map((name) => (
          <Tab.Screen key={name} name={name} component={SCREENS[name]} />
        ))}
      </Tab.Navigator>
      <StartLinkPrompt />
    </NavigationContainer>
  );
}
