import { createContext } from 'react';

/** True behind the app lock or the privacy cover. A native modal would draw above either. */
export const ContentHiddenContext = createContext(false);
