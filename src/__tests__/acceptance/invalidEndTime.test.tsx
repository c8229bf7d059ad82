import { screen } from '@testing-library/react-native';
import { buildAttack } from '../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../test/createTestDependencies';
import { openTab, pickValue, pressButton, renderApp } from '../../../test/renderApp';

async function saveEndBeforeStart() {
  const dependencies = await createTestDependencies({
    attacks: [
      buildAttack({ startAt: '2026-06-10T08:00:00+02:00', endAt: '2026-06-10T12:00:00+02:00' }),
    ],
  });
  await renderApp(dependencies);
  await openTab('History');
  await pressButton(/Wed 10 Jun/);
  await pickValue('End, time', '07:00');
  await pressButton('Save');
  return dependencies;
}

describe('check 4: invalid end time', () => {
  it('shows the error beside the field', async () => {
    await saveEndBeforeStart();

    expect(screen.getByRole('alert')).toHaveTextContent('The end cannot be before the start.');
  });

  it('leaves the stored end unchanged', async () => {
    const dependencies = await saveEndBeforeStart();

    const { attacks } = await readStoredJournal(dependencies);
    expect(attacks[0].endAt).toBe('2026-06-10T12:00:00+02:00');
  });
});
