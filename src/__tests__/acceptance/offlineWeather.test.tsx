import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { foregroundApp, pressButton, renderApp } from '../../../test/renderApp';

async function startAttackOffline() {
  const dependencies = await createTestDependencies({ now: '2026-06-30T10:00:00+02:00' });
  dependencies.weather.scriptSamples({
    '2026-06-29T10:00:00+02:00': { pressureHpa: 1016.3 },
    '2026-06-30T10:00:00+02:00': { pressureHpa: 1008 },
  });
  dependencies.weather.setOffline(true);
  await renderApp(dependencies);
  await pressButton(/^Start attack/);
  await pressButton('Add details');
  return dependencies;
}

describe('check 6: offline weather', () => {
  it('says until when the weather can be added', async () => {
    await startAttackOffline();

    expect(screen.getByText(/Open Accalmie before 16:00/)).toBeOnTheScreen();
  });

  it('fills in the pressure of the start on a foreground within 6 h', async () => {
    const dependencies = await startAttackOffline();
    dependencies.clock.setNow('2026-06-30T15:00:00+02:00');
    dependencies.weather.setOffline(false);

    await foregroundApp(dependencies);

    expect(screen.getByLabelText('Air pressure: 1008 hPa')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pressure change, 24 h: -8.3 hPa')).toBeOnTheScreen();
  });
});
