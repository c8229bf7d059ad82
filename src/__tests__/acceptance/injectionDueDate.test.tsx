import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { enterText, openTab, pressButton, renderApp } from '../../../test/renderApp';

async function logInjectionToday() {
  const dependencies = await createTestDependencies({ now: '2026-03-10T19:00:00+01:00' });
  await renderApp(dependencies);
  await openTab('Treatments');
  await pressButton('Log an injection');
  await pressButton('Choose a medication');
  await enterText('Name or brand', 'Aimovig');
  await pressButton(/^Erenumab/);
  await pressButton('Save');
  return dependencies;
}

describe('check 11: injection due date', () => {
  it('marks the date 28 days later in the calendar', async () => {
    await logInjectionToday();

    await pressButton(/^Erenumab/);
    await pressButton('Next month');

    expect(screen.getByLabelText('Tuesday 7 April 2026, Due')).toBeOnTheScreen();
  });

  it('shows the due date on Home', async () => {
    await logInjectionToday();

    await openTab('Home');

    expect(screen.getByText('Injection on 7 Apr, in 28 days')).toBeOnTheScreen();
  });

  it('schedules reminders for the day before and the due day', async () => {
    const { notifications } = await logInjectionToday();

    expect(await notifications.getScheduledReminders()).toMatchObject([
      { timestampMs: Date.parse('2026-04-06T09:00:00+02:00') },
      { timestampMs: Date.parse('2026-04-07T09:00:00+02:00') },
    ]);
  });
});
