import { act, screen } from '@testing-library/react-native';
import { buildAttack, buildInjection } from '../../../test/builders';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { renderApp } from '../../../test/renderApp';
import { ERENUMAB } from '../../../test/treatmentBuilders';

function advanceOneMinute() {
  return act(() => jest.advanceTimersByTimeAsync(60_000));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: 1 }));
afterEach(() => jest.useRealTimers());

describe('while the app stays open', () => {
  it('starts the new month on Home after midnight', async () => {
    const dependencies = await createTestDependencies({
      now: '2026-06-30T23:59:00+02:00',
      attacks: [buildAttack()],
    });
    await renderApp(dependencies);

    dependencies.clock.setNow('2026-07-01T00:00:00+02:00');
    await advanceOneMinute();

    expect(await screen.findByLabelText('Attacks: 0')).toBeOnTheScreen();
  });

  it('moves injection reminders to 09:00 in a new time zone', async () => {
    const dependencies = await createTestDependencies({
      medications: [ERENUMAB],
      injections: [buildInjection({ medicationId: ERENUMAB.id })],
    });
    await renderApp(dependencies);

    dependencies.clock.setTimeZone('America/Toronto');
    await advanceOneMinute();

    expect(await dependencies.notifications.getScheduledReminders()).toMatchObject([
      { timestampMs: Date.parse('2026-07-07T09:00:00-04:00') },
      { timestampMs: Date.parse('2026-07-08T09:00:00-04:00') },
    ]);
  });
});
