import { screen } from '@testing-library/react-native';
import { buildHabit } from '../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../test/createTestDependencies';
import {
  enterText,
  openMenuPath,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const habits = [buildHabit({ id: 'alcohol', name: 'Alcohol' })];

describe('habits on Home', () => {
  it('stores and shows an evening answer in Los Angeles on the local date', async () => {
    const dependencies = await createTestDependencies({
      habits,
      now: '2026-05-25T22:00:00-07:00',
      timeZone: 'America/Los_Angeles',
    });
    await renderApp(dependencies);

    await pressControl('radio', 'Alcohol: Yes');
    await openMenuPath('Habits');

    expect((await readStoredJournal(dependencies)).habitEntries).toMatchObject([
      { date: '2026-05-25' },
    ]);
    expect(screen.getByRole('button', { name: 'Alcohol, Mon 25 May, Yes' })).toBeOnTheScreen();
  });

  it('stores an answer on the new day when Home has stayed open across midnight', async () => {
    const dependencies = await createTestDependencies({ habits, now: '2026-06-29T23:59:00+02:00' });
    await renderApp(dependencies);
    dependencies.clock.setNow('2026-06-30T00:01:00+02:00');

    await pressControl('radio', 'Alcohol: Yes');

    expect((await readStoredJournal(dependencies)).habitEntries).toMatchObject([
      { date: '2026-06-30' },
    ]);
  });

  it('leads from the unanswered days to the grid', async () => {
    await renderApp(await createTestDependencies({ habits }));

    await pressButton('6 recent days to complete');

    expect(screen.getByRole('heading', { name: 'Last 7 days' })).toBeOnTheScreen();
  });
});

describe('Habits screen', () => {
  it('moves a day from unanswered through Yes to No', async () => {
    const dependencies = await createTestDependencies({ habits });
    await renderApp(dependencies);
    await openMenuPath('Habits');

    await pressButton('Alcohol, Wed 24 Jun, Unanswered');
    await pressButton('Alcohol, Wed 24 Jun, Yes');

    expect((await readStoredJournal(dependencies)).habitEntries).toEqual([
      { habitId: 'alcohol', date: '2026-06-24', value: false },
    ]);
  });

  it('explains why a duplicate name is refused', async () => {
    await renderApp(await createTestDependencies({ habits }));
    await openMenuPath('Habits');
    await pressButton('Add a habit');

    await enterText('Name', 'alcohol');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a habit with this name.');
  });

  it('deletes a habit after a confirmation', async () => {
    await renderApp(await createTestDependencies({ habits }));
    await openMenuPath('Habits');
    await pressButton('Alcohol');

    await pressButton('Delete');
    await pressButton('Delete with its answers');

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });
});
