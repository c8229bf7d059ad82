import { getNow, MS_PER_HOUR } from '../../src/domain/instants';
import { parseJournal } from '../../src/domain/journal/parseJournal';
import { START_SOURCES } from '../../src/types/attack';
import type { DevEnvironment } from '../createDevEnvironment';
import { loadJournal, loadScenario, SCENARIO_NAMES } from '../scenarios/loadScenario';

const CLOCK_STEP_HOURS = { '+1 h': 1, '+5 h': 5, '+1 day': 24, '+7 days': 168, '+31 days': 744 };
const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;

interface CommandGroup {
  title: string;
  commands: { label: string; runCommand(): unknown }[];
}

export function listCommandGroups(environment: DevEnvironment): CommandGroup[] {
  const { dependencies, clock, notifications, surfaces } = environment;

  async function loadJournalFile(): Promise<void> {
    const file = await dependencies.files.pickFile();
    if (file) {
      const json = new TextDecoder().decode(await file.readBytes());
      await loadJournal(dependencies, parseJournal(json));
    }
  }

  async function tapNextReminder(kind: string): Promise<void> {
    const reminders = await notifications.getScheduledReminders();
    const reminder = reminders.find(({ target }) => target.kind === kind);
    if (reminder === undefined) {
      throw new Error(`no reminder of kind ${kind} is scheduled`);
    }
    notifications.tapReminder(reminder.target);
  }

  return [
    {
      title: 'Replace the journal',
      commands: [
        ...SCENARIO_NAMES.map((name) => ({
          label: name,
          runCommand: () => loadScenario(dependencies, name),
        })),
        { label: 'journal.json…', runCommand: loadJournalFile },
      ],
    },
    {
      title: 'Move the clock',
      commands: [
        ...Object.entries(CLOCK_STEP_HOURS).map(([label, hours]) => ({
          label,
          runCommand: () => clock.advanceTime(hours * MS_PER_HOUR),
        })),
        { label: 'system time', runCommand: () => clock.setNow(new Date().toISOString()) },
      ],
    },
    {
      title: 'Send a start request',
      commands: [
        ...START_SOURCES.map((source) => ({
          label: source,
          runCommand: () =>
            surfaces.sendStartRequest({
              id: dependencies.random.createId(),
              requestedAt: getNow(clock),
              source,
            }),
        })),
        { label: 'outside link', runCommand: surfaces.openStartLink },
      ],
    },
    {
      title: 'Tap a reminder',
      commands: ['attack', 'injection', 'preventiveDose'].map((kind) => ({
        label: kind,
        runCommand: () => tapNextReminder(kind),
      })),
    },
    {
      title: 'Set every permission',
      commands: PERMISSION_STATUSES.map((status) => ({
        label: status,
        runCommand: () => environment.setPermissionStatuses(status),
      })),
    },
  ];
}
