import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Chip } from '../../src/components/common/Chip';
import { Dialog } from '../../src/components/common/Dialog';
import { Field } from '../../src/components/common/Field';
import { HintText } from '../../src/components/common/HintText';
import { Row } from '../../src/components/common/Row';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { DependenciesContext } from '../../src/contexts/DependenciesContext';
import { toError } from '../../src/domain/errors';
import { getNow, toLocalInstant } from '../../src/domain/instants';
import { i18n } from '../../src/i18n';
import { handleForeground } from '../../src/stores/lifecycle';
import type { Reminder } from '../../src/types/notifications';
import type { DevEnvironment } from '../createDevEnvironment';
import { listCommandGroups } from './commands';
import { FailureModeControls } from './FailureModeControls';

interface DevPanelProps {
  environment: DevEnvironment;
  onClose(): void;
}

/** After each command, and on closing, the app reacts as if it had come to the foreground. */
export function DevPanel({ environment, onClose }: DevPanelProps): ReactNode {
  const { dependencies, clock, notifications } = environment;
  const [reminders, setReminders] = useState<Reminder[]>([]);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    void notifications.getScheduledReminders().then(setReminders);
  }, [notifications]);

  async function executeCommand(runCommand: () => unknown): Promise<void> {
    try {
      await runCommand();
      setError(null);
      await handleForeground(dependencies);
      setReminders(await notifications.getScheduledReminders());
    } catch (thrownValue) {
      setError(toError(thrownValue));
    }
  }

  function closePanel(): void {
    onClose();
    void handleForeground(dependencies);
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={StyleSheet.absoluteFill}>
      <I18nextProvider i18n={i18n}>
        <DependenciesContext value={dependencies}>
          <Dialog title="Dev panel" error={error} onClose={closePanel}>
            <HintText>{getNow(clock)}</HintText>
            {listCommandGroups(environment).map(({ title, commands }) => (
              <Field key={title} label={title}>
                <Row isWrapping>
                  {commands.map(({ label, runCommand }) => (
                    <Chip
                      key={label}
                      role="button"
                      label={label}
                      onPress={() => executeCommand(runCommand)}
                    />
                  ))}
                </Row>
              </Field>
            ))}
            <SectionHeader title="Failure modes" />
            <FailureModeControls />
            <SectionHeader title={`Scheduled notifications (${reminders.length})`} />
            {reminders.map(({ id, timestampMs, title, body }) => (
              <HintText
                key={id}
              >{`${toLocalInstant(clock, timestampMs)}\n${title}: ${body}`}</HintText>
            ))}
          </Dialog>
        </DependenciesContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
