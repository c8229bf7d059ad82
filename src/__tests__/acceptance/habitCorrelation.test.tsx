import { screen } from '@testing-library/react-native';
import { buildAlcoholJournal } from '../../../test/analysisFixtures';
import { openTab } from '../../../test/renderApp';
import { renderJournal } from '../../../test/renderJournal';

describe('check 7: correlation with a habit', () => {
  it('shows r = 1 and the notable label for a habit that is Yes on exactly the attack days', async () => {
    await renderJournal(buildAlcoholJournal(40));

    await openTab('Analyses');

    expect(screen.getByLabelText('Alcohol, r = 1.00, n = 40, Notable')).toHaveTextContent(
      'Alcohol1.0040Notable',
    );
  });
});
