import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import type { AppStatus, Device, DeviceLocale } from '../types/device';
import { LANGUAGES } from '../types/settings';

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((supportedLanguage) => supportedLanguage === languageCode),
  );
  return {
    language,
    regionCode: locales[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

function toAppStatus(state: string | null | undefined): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocale,
    getAppStatus: () => toAppStatus(AppState.currentState),
    addAppStatusListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(toAppStatus(state)),
      );
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
    openSystemSettings: () => Linking.openSettings(),
    openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  };
}
