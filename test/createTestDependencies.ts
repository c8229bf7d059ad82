import { createNodeDependencies, type NodeDependencies } from '../dev/node/createNodeDependencies';
import { readJournalSnapshot } from '../src/services/journal/readSnapshot';
import type { Dependencies } from '../src/types/dependencies';
import { buildJournal, type JournalOverrides } from './builders';

export const TEST_NOW = '2026-06-30T15:00:00+02:00';

export type TestDependencies = NodeDependencies;

interface TestOptions extends JournalOverrides {
  now?: string;
  timeZone?: string;
}

/** Returns an onboarded journal with the given rows on real SQLite, with the clock stopped in Paris. */
export function createTestDependencies({
  now = TEST_NOW,
  timeZone = 'Europe/Paris',
  ...journalOverrides
}: TestOptions = {}) {
  return createNodeDependencies({ now, timeZone, journal: buildJournal(journalOverrides) });
}

export async function readStoredJournal(dependencies: Dependencies) {
  return (await readJournalSnapshot(dependencies)).journal;
}
