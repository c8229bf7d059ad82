import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactNode, useEffect, useState } from 'react';
import { Button, Platform, StyleSheet, Text, View } from 'react-native';
import { App } from '../app/App';
import { getSettings } from '../src/data/settingsRepository';
import { toError } from '../src/domain/errors';
import { consumeLaunchOptions } from './browser/launchOptions';
import type { DevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';
import { loadScenario } from './scenarios/loadScenario';

const launchOptions = consumeLaunchOptions();

interface DevAppProps {
  environment: DevEnvironment;
}

async function prepareEnvironment({
  dependencies,
  setPermissionStatuses,
}: DevEnvironment): Promise<void> {
  if (launchOptions.scenarioName !== null) {
    await loadScenario(dependencies, launchOptions.scenarioName, launchOptions.language);
  }
  // The fakes forget their permissions on reload. App itself reports a database that cannot open.
  const settings = await dependencies.database.runQuery(getSettings).catch(() => null);
  setPermissionStatuses(settings?.disclaimerAcceptedAt ? 'granted' : 'undetermined');
}

export function DevApp({ environment }: DevAppProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    prepareEnvironment(environment).then(
      () => setIsReady(true),
      (thrownValue: unknown) => setError(toError(thrownValue)),
    );
    if (Platform.OS !== 'web') {
      void registerDevMenuItems([{ name: 'Dev panel', callback: () => setIsPanelOpen(true) }]);
    }
  }, [environment]);

  if (!isReady) {
    return error && <Text>{error.message}</Text>;
  }
  return (
    <View style={styles.frame}>
      {launchOptions.hasDevTools && (
        <Button title="Dev panel" onPress={() => setIsPanelOpen(true)} />
      )}
      <App dependencies={environment.dependencies} />
      {isPanelOpen && <DevPanel environment={environment} onClose={() => setIsPanelOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the browser preview as narrow as a phone.
  frame: { flex: 1, width: '100%', maxWidth: 480, marginHorizontal: 'auto' },
});
