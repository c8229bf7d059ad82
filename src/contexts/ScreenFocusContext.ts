import { createContext } from 'react';

/** Whether the enclosing route is focused. True outside the navigator, unlike `useIsFocused`. */
export const ScreenFocusContext = createContext(true);
