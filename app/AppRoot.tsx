import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ErrorScreen } from '../src/components/common/ErrorScreen';
import { ToastHost } from '../src/components/common/ToastHost';
import { PrivacyGate } from '../src/components/security/PrivacyGate';
import { useDependencies } from '../src/contexts/DependenciesContext';
import { SettingsContext } from '../src/contexts/SettingsContext';
import { ThemeContext } from '../src/contexts/ThemeContext';
import { NewerDatabaseError } from '../src/data/migrations/migrateDatabase';
import { resolveColorScheme } from '../src/domain/colorScheme';
import { useAppFonts } from '../src/hooks/useAppFonts';
import { useJournalQuery } from '../src/hooks/useJournalQuery';
import { i18n } from '../src/i18n';
import { loadRootState } from '../src/services/settings/loadRootState';
import { useFlagsStore } from '../src/stores/flagsStore';
import { Navigator } from './Navigator';
import { OnboardingScreen } from './onboarding/OnboardingScreen';

/** Applies the stored language and theme, then shows onboarding, the journal or a database error. */
export function AppRoot(): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { data, error, reload } = useJournalQuery(loadRootState);
  const { flags, isLoaded: areFlagsLoaded } = useFlagsStore();
  const areFontsReady = useAppFonts();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const language = data?.settings.language ?? device.getLocale().language;
  const isReady = areFontsReady && areFlagsLoaded && (data !== undefined || error !== null);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isReady) {
      device.hideSplashScreen();
    }
  }, [device, isReady]);

  if (!isReady) {
    return null;
  }

  const hasOpenAttack = data?.hasOpenAttack ?? false;
  const colorScheme = resolveColorScheme(flags.themePreference, systemScheme, hasOpenAttack);
  const isOnboarding = data?.settings.disclaimerAcceptedAt === null || flags.isOnboardingInProgress;
  const errorKind = error instanceof NewerDatabaseError ? 'newerDatabase' : 'database';

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {data && (
        <SettingsContext value={data.settings}>
          <PrivacyGate>{isOnboarding ? <OnboardingScreen /> : <Navigator />}</PrivacyGate>
        </SettingsContext>
      )}
      {!data && error && (
        <ErrorScreen
          title={t(`errors.${errorKind}.title`)}
          message={t(`errors.${errorKind}.message`)}
          error={error}
          onRetry={reload}
        />
      )}
      <ToastHost />
    </ThemeContext>
  );
}
