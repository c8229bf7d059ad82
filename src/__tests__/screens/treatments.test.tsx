import { screen } from '@testing-library/react-native';
import { buildInjection, buildIntake, buildPreventiveSchedule } from '../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../test/createTestDependencies';
import {
  enterText,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { ERENUMAB, PROPRANOLOL, SUMATRIPTAN } from '../../../test/treatmentBuilders';

function createDependencies() {
  return createTestDependencies({
    medications: [SUMATRIPTAN, PROPRANOLOL, ERENUMAB],
    medicationIntakes: [buildIntake({ medicationId: SUMATRIPTAN.id, dose: '50 mg' })],
    preventiveSchedules: [buildPreventiveSchedule({ medicationId: PROPRANOLOL.id })],
    injections: [
      buildInjection({ medicationId: ERENUMAB.id, givenAt: '2026-05-30T19:00:00+02:00' }),
    ],
  });
}

async function openTreatments(...buttonNames) {
  const dependencies = await createDependencies();
  await renderApp(dependencies);
  await openTab('Treatments');
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  return dependencies;
}

describe('Home', () => {
  it('checks the dose of today in one tap', async () => {
    await renderApp(await createDependencies());

    await pressControl('checkbox', 'Propranolol');

    expect(screen.getByRole('checkbox', { name: 'Propranolol' })).toBeChecked();
  });

  it('shows an overdue injection', async () => {
    await renderApp(await createDependencies());

    expect(screen.getByText('Injection overdue by 3 days')).toBeOnTheScreen();
  });
});

describe('preventives', () => {
  it('corrects a past day in the calendar', async () => {
    await openTreatments(/^Propranolol/, 'Monday 15 June 2026, Not ticked');

    await pressControl('checkbox', 'Propranolol');

    expect(screen.getByLabelText('Monday 15 June 2026, Taken')).toBeOnTheScreen();
  });

  it('schedules a reminder at the chosen time', async () => {
    const { notifications } = await openTreatments(/^Propranolol/, /^1 dose a day/);

    await pressControl('switch', /^Remind me/);
    await pickValue('Reminder 1', '21:30');
    await pressButton('Save');

    const [reminder] = await notifications.getScheduledReminders();
    expect(reminder.timestampMs).toBe(Date.parse('2026-06-30T21:30:00+02:00'));
  });

  it('explains an overlapping schedule beside its field', async () => {
    await openTreatments('Add a preventive', 'Choose a medication', /^Propranolol/, 'Save');

    expect(
      screen.getByText('This medication already has a schedule on some of these days.'),
    ).toBeOnTheScreen();
  });
});

describe('injections', () => {
  it('stops a treatment on the chosen date', async () => {
    await openTreatments(/^Erenumab/, 'Mark as stopped, Erenumab');

    await pickValue('Last day of treatment', '2026-06-20');
    await pressButton('Save the stop date');

    expect(screen.getByText('Stopped on 20 Jun 2026')).toBeOnTheScreen();
  });

  it('offers the phone settings when notifications are denied', async () => {
    const dependencies = await createDependencies();
    dependencies.notifications.setPermissionStatus('denied');
    await renderApp(dependencies);

    await pressButton(/^Erenumab/);

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });
});

describe('intakes', () => {
  it('prefills the latest dose of the chosen medication', async () => {
    await openTreatments('Log an intake', 'Choose a medication', /^Sumatriptan/);

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('50 mg');
  });

  it('keeps a dose typed before the medication is chosen', async () => {
    await openTreatments('Log an intake');
    await enterText('Dose', '100 mg');

    await pressButton('Choose a medication');
    await pressButton(/^Sumatriptan/);

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('100 mg');
  });

  it('lists an edited intake with its new dose', async () => {
    await openTreatments(/^Intakes/, /^Sumatriptan/);

    await enterText('Dose', '100 mg');
    await pressButton('Save');

    expect(screen.getByText('Sumatriptan · 100 mg')).toBeOnTheScreen();
  });

  it('keeps the draft when the write fails', async () => {
    const { database } = await openTreatments(/^Intakes/, /^Sumatriptan/);
    await enterText('Dose', '100 mg');
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Save');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('100 mg');
  });

  it('deletes an intake after confirmation', async () => {
    await openTreatments(/^Intakes/, /^Sumatriptan/, 'Delete this intake', 'Delete');

    expect(screen.getByText('No intake in this month')).toBeOnTheScreen();
  });
});

describe('medications', () => {
  it('takes the class of a new medication from the catalogue', async () => {
    await openTreatments(/^My medications/, 'Add a medication');

    await enterText('Name or brand', 'Codoliprane');
    await pressButton('Paracetamol + codeine');
    await pressButton('Save');

    expect(
      screen.getByLabelText('Paracetamol + codeine, Combination painkiller'),
    ).toBeOnTheScreen();
  });

  it('archives a medication', async () => {
    const dependencies = await openTreatments(/^My medications/, /^Sumatriptan/);

    await pressControl('switch', /^Archived/);
    await pressButton('Save');

    expect((await readStoredJournal(dependencies)).medications).toContainEqual({
      ...SUMATRIPTAN,
      archived: true,
    });
  });

  it('asks to stop an ongoing treatment before archiving its medication', async () => {
    await openTreatments(/^My medications/, /^Propranolol/);

    expect(screen.getByText(/first mark its treatment as stopped/)).toBeOnTheScreen();
  });
});
