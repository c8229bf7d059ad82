import { screen } from '@testing-library/react-native';
import { buildAlcoholJournal } from '../../../test/analysisFixtures';
import { openTab } from '../../../test/renderApp';
import { renderJournal } from '../../../test/renderJournal';

describe('check 8: too little data', () => {
  beforeEach(async () => {
    await renderJournal(buildAlcoholJournal(10));
    await openTab('Analyses');
  });

  it('shows "Not enough data" in place of the correlations', () => {
    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/r = /)).toBeNull();
  });

  it('shows the progress towards 30 days', () => {
    const progressBar = screen.getByRole('progressbar', {
      name: '10 of 30 days with weather, health or habit data',
    });

    expect(progressBar).toHaveAccessibilityValue({ now: 33 });
  });
});
