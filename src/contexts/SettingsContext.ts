import { createContext, useContext } from 'react';
import type { Settings } from '../types/settings';

export const SettingsContext = createContext<Settings | null>(null);

/** Returns the stored settings. They are loaded before any screen mounts. */
export function useSettings(): Settings {
  const settings = useContext(SettingsContext);
  if (settings === null) {
    throw new Error('useSettings requires a SettingsContext provider');
  }
  return settings;
}
