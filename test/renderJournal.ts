import type { JournalOverrides } from './builders';
import { createTestDependencies } from './createTestDependencies';
import { renderApp } from './renderApp';

/** Renders the app with health and location denied, so that no capture adds context values. */
export async function renderJournal(journal: JournalOverrides) {
  const dependencies = await createTestDependencies(journal);
  dependencies.health.setPermissionStatus('denied');
  dependencies.location.setPermissionStatus('denied');
  await renderApp(dependencies);
  return dependencies;
}
