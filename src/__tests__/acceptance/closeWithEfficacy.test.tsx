import { screen } from '@testing-library/react-native';
import { buildAttack, buildIntake, buildMedication } from '../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../test/createTestDependencies';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function openCloseFlow(medicationClass) {
  const dependencies = await createTestDependencies({
    attacks: [buildAttack({ id: 'attack', startAt: '2026-06-30T08:00:00+02:00', status: 'open' })],
    medications: [buildMedication({ id: 'medication', class: medicationClass })],
    medicationIntakes: [
      buildIntake({
        attackId: 'attack',
        medicationId: 'medication',
        takenAt: '2026-06-30T08:30:00+02:00',
      }),
    ],
  });
  await renderApp(dependencies);
  await pressButton('Close');
  return dependencies;
}

describe('check 3: closing with efficacy', () => {
  it('saves the attack as closed now, with the chosen efficacy', async () => {
    const dependencies = await openCloseFlow('triptan');

    await pressControl('radio', '2 · Good relief');
    await pressButton('Save and close');

    expect((await readStoredJournal(dependencies)).attacks).toMatchObject([
      { status: 'closed', endAt: '2026-06-30T15:00:00+02:00', triptanEfficacy: 2 },
    ]);
  });

  it('cancels the reminder', async () => {
    const { notifications } = await openCloseFlow('triptan');
    expect(await notifications.getScheduledReminders()).toHaveLength(1);

    await pressButton('Save and close');

    expect(await notifications.getScheduledReminders()).toEqual([]);
  });

  it('does not ask for efficacy without a triptan', async () => {
    await openCloseFlow('nsaid');

    expect(screen.getByRole('button', { name: 'Save and close' })).toBeOnTheScreen();
    expect(screen.queryByText('How well did the triptan work?')).toBeNull();
  });
});
