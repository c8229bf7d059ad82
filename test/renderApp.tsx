import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../app/App';
import { yieldToEventLoop } from '../src/services/yieldToEventLoop';
import type { Dependencies } from '../src/types/dependencies';
import type { TestDependencies } from './createTestDependencies';
import type { Step } from './screenPaths';
import { TEST_COMPONENTS } from './testComponents';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Lets pending queries, actions and jobs finish. SQLite and the fakes need no timers. */
export function flushUpdates() {
  return act(yieldToEventLoop);
}

export function mountApp(dependencies: Dependencies) {
  return render(<App dependencies={{ ...dependencies, components: TEST_COMPONENTS }} />);
}

/** Mounts the app and waits for its first screen. */
export async function renderApp(dependencies: Dependencies) {
  const view = mountApp(dependencies);
  await flushUpdates();
  await screen.findAllByRole('button');
  await flushUpdates();
  return view;
}

export async function pressControl(role: ControlRole, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export async function pressSteps(steps: Step[]) {
  for (const [role, name] of steps) {
    await pressControl(role, name);
  }
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

/** Opens the More tab, then each menu row in turn: `openMenuPath('Settings', 'Backup')`. */
export async function openMenuPath(...labels: string[]) {
  await openTab('More');
  for (const label of labels) {
    await pressButton(new RegExp(`^${label}, `));
  }
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Sets a date (`2026-06-10`) or a time (`08:30`): `pickValue('Start, time', '08:30')`. */
export async function pickValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label}: `));
  await enterText('Picker', value);
}

/** Sends the app to the background and brings it back. */
export async function foregroundApp({ device }: TestDependencies) {
  await act(async () => device.emitAppStatus('background'));
  await act(async () => device.emitAppStatus('active'));
  await flushUpdates();
}
