import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { RouteParamList } from '../types/navigation';

type TabNavigation = BottomTabNavigationProp<RouteParamList>;

interface AppNavigation {
  navigate: TabNavigation['navigate'];
  /** Leaves the current route without asking about unsaved changes. */
  goBack(): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<TabNavigation>();
  return {
    navigate: navigation.navigate,
    goBack: () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home')),
  };
}

export function useRouteParams<Name extends keyof RouteParamList>(): RouteParamList[Name] {
  return useRoute<RouteProp<RouteParamList, Name>>().params as RouteParamList[Name];
}
