import { createContext, useContext } from 'react';
import { type ColorScheme, PALETTES, type ThemeColors } from '../constants/theme';

export const ThemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = useContext(ThemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
