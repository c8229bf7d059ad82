import type { ColorScheme, ThemePreference } from '../constants/theme';

/** Light hurts during an attack, so an open attack overrides a light system setting. */
export function resolveColorScheme(
  preference: ThemePreference,
  systemScheme: ColorScheme,
  hasOpenAttack: boolean,
): ColorScheme {
  if (preference !== 'system') {
    return preference;
  }
  return hasOpenAttack ? 'dark' : systemScheme;
}
