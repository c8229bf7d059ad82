import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { pressButton, renderApp } from '../../../test/renderApp';
import { buildDailyIntakes, CLASS_MEDICATIONS } from '../../../test/treatmentBuilders';

async function renderHome(triptanDayCount) {
  const medicationIntakes = buildDailyIntakes('triptan', triptanDayCount);
  await renderApp(
    await createTestDependencies({ medications: CLASS_MEDICATIONS, medicationIntakes }),
  );
}

describe('check 9: MOH warning', () => {
  it('shows the warning on Home at 10 triptan days', async () => {
    await renderHome(10);

    expect(screen.getByText('Medication overuse threshold reached')).toBeOnTheScreen();
    expect(screen.getByText(/^Triptans: 10 days this month/)).toBeOnTheScreen();
  });

  it('shows a count of 10', async () => {
    await renderHome(10);

    expect(screen.getByLabelText('MOH days: 10')).toBeOnTheScreen();
  });

  it('shows the softer notice at 9 triptan days', async () => {
    await renderHome(9);

    expect(screen.getByText('Close to a medication threshold')).toBeOnTheScreen();
  });

  it('opens the days of each group against its threshold', async () => {
    await renderHome(10);

    await pressButton(/^Medication days/);

    expect(screen.getByLabelText('Triptans: 10 / 10')).toBeOnTheScreen();
  });
});
