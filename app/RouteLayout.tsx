import {
  type ParamListBase,
  type TabNavigationState,
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column } from '../src/components/common/Column';
import { ScreenFocusContext } from '../src/contexts/ScreenFocusContext';

interface RouteLayoutProps {
  children: ReactNode;
}

/**
 * A tab navigator never unmounts a route, so one record's draft would show in the next. This
 * unmounts a screen that has left the history, as a stack does, and remounts it on new params.
 */
export function RouteLayout({ children }: RouteLayoutProps): ReactNode {
  const route = useRoute();
  const isFocused = useIsFocused();
  const isInHistory = useNavigationState((state) =>
    (state as TabNavigationState<ParamListBase>).history.some(({ key }) => key === route.key),
  );

  if (!isFocused && !isInHistory) {
    return null;
  }
  return (
    <ScreenFocusContext value={isFocused}>
      <Column key={JSON.stringify(route.params)} isFlexible>
        {children}
      </Column>
    </ScreenFocusContext>
  );
}
