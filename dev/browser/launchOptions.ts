import { Platform } from 'react-native';
import { type Language, LANGUAGES } from '../../src/types/settings';

export interface LaunchOptions {
  scenarioName: string | null;
  language?: Language;
  hasDevTools: boolean;
}

/** Reads the page's query, and removes `scenario` from it so that a reload keeps the data. */
export function consumeLaunchOptions(): LaunchOptions {
  if (Platform.OS !== 'web') {
    return { scenarioName: null, hasDevTools: false };
  }
  const url = new URL(window.location.href);
  const options = {
    scenarioName: url.searchParams.get('scenario'),
    language: LANGUAGES.find((language) => language === url.searchParams.get('language')),
    hasDevTools: url.searchParams.has('devtools'),
  };
  url.searchParams.delete('scenario');
  url.searchParams.delete('language');
  window.history.replaceState(null, '', url);
  return options;
}
