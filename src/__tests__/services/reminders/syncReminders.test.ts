import { buildAttack, buildInjection, buildPreventiveSchedule } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { buildDailyDoses, ERENUMAB, PROPRANOLOL } from '../../../../test/treatmentBuilders';
import { updateAttack } from '../../../data/attackRepository';
import { toLocalInstant } from '../../../domain/instants';
import { syncReminders } from '../../../services/reminders/syncReminders';
import { saveSettings } from '../../../services/settings/saveSettings';

const ATTACK = buildAttack({ status: 'open', startAt: '2026-06-30T10:00:00+02:00' });
const INJECTION = buildInjection({
  medicationId: ERENUMAB.id,
  givenAt: '2026-06-12T19:00:00+02:00',
});
const SCHEDULE = buildPreventiveSchedule({
  medicationId: PROPRANOLOL.id,
  endDate: '2026-07-01',
  reminderTimes: ['20:00'],
});

function createDependencies(overrides) {
  return createTestDependencies({ medications: [ERENUMAB, PROPRANOLOL], ...overrides });
}

async function syncQueue(dependencies) {
  await syncReminders(dependencies);
  return dependencies.notifications.getScheduledReminders();
}

async function syncQueueTimes(dependencies) {
  const reminders = await syncQueue(dependencies);
  return reminders.map(({ timestampMs }) => toLocalInstant(dependencies.clock, timestampMs));
}

describe('the attack reminder', () => {
  it('fires 24 elapsed hours after the start across a daylight saving change', async () => {
    const startAt = '2026-03-28T20:00:00+01:00';
    const dependencies = await createDependencies({
      now: startAt,
      attacks: [{ ...ATTACK, startAt }],
    });

    expect(await syncQueueTimes(dependencies)).toEqual(['2026-03-29T21:00:00+02:00']);
  });

  it.each([
    ['is closed', { status: 'closed' }],
    ['is moved more than 24 h back', { startAt: '2026-06-28T10:00:00+02:00' }],
  ])('is cancelled when the attack %s', async (_description, changes) => {
    const dependencies = await createDependencies({ attacks: [ATTACK] });
    await syncReminders(dependencies);

    await dependencies.database.runTransaction((connection) =>
      updateAttack(connection, ATTACK.id, changes),
    );

    expect(await syncQueue(dependencies)).toEqual([]);
  });

  it('replaces a pending one that targets another attack', async () => {
    const dependencies = await createDependencies({ attacks: [ATTACK] });
    const [reminder] = await syncQueue(dependencies);

    await dependencies.notifications.scheduleReminder({
      ...reminder,
      target: { kind: 'attack', attackId: 'deleted' },
    });

    expect(await syncQueue(dependencies)).toMatchObject([{ target: { attackId: ATTACK.id } }]);
  });
});

describe('injection reminders', () => {
  it('fire at 09:00 local on the day before and on the due day', async () => {
    const givenAt = '2026-03-10T23:30:00+01:00';
    const dependencies = await createDependencies({
      now: givenAt,
      injections: [{ ...INJECTION, givenAt }],
    });

    expect(await syncQueueTimes(dependencies)).toEqual([
      '2026-04-06T09:00:00+02:00',
      '2026-04-07T09:00:00+02:00',
    ]);
  });

  it('follow a time zone change', async () => {
    const dependencies = await createDependencies({ injections: [INJECTION] });
    await syncReminders(dependencies);

    dependencies.clock.setTimeZone('America/Toronto');

    expect(await syncQueueTimes(dependencies)).toEqual([
      '2026-07-09T09:00:00-04:00',
      '2026-07-10T09:00:00-04:00',
    ]);
  });

  it('are absent for a stopped treatment', async () => {
    const dependencies = await createDependencies({
      medications: [{ ...ERENUMAB, injectionStopDate: '2026-06-20' }],
      injections: [INJECTION],
    });

    expect(await syncQueue(dependencies)).toEqual([]);
  });
});

describe('dose reminders', () => {
  it('fire at each remaining time until the schedule ends', async () => {
    const dependencies = await createDependencies({
      preventiveSchedules: [{ ...SCHEDULE, dosesPerDay: 2, reminderTimes: ['08:00', '20:00'] }],
    });

    expect(await syncQueueTimes(dependencies)).toEqual([
      '2026-06-30T20:00:00+02:00',
      '2026-07-01T08:00:00+02:00',
      '2026-07-01T20:00:00+02:00',
    ]);
  });

  it('skip a dose that is already taken', async () => {
    const dependencies = await createDependencies({
      preventiveSchedules: [SCHEDULE],
      preventiveDoses: buildDailyDoses('2026-06-30', 1),
    });

    expect(await syncQueueTimes(dependencies)).toEqual(['2026-07-01T20:00:00+02:00']);
  });

  it('keep a shared time until every medication is taken', async () => {
    const dependencies = await createDependencies({
      preventiveSchedules: [SCHEDULE, { ...SCHEDULE, id: 'other', medicationId: ERENUMAB.id }],
      preventiveDoses: buildDailyDoses('2026-06-30', 1),
    });

    expect(await syncQueueTimes(dependencies)).toEqual([
      '2026-06-30T20:00:00+02:00',
      '2026-07-01T20:00:00+02:00',
    ]);
  });
});

describe('syncReminders', () => {
  const FULL_QUEUE_ROWS = {
    attacks: [ATTACK],
    injections: [{ ...INJECTION, intervalDays: 91 }],
    preventiveSchedules: [
      { ...SCHEDULE, endDate: null, dosesPerDay: 3, reminderTimes: ['16:00', '19:00', '22:00'] },
    ],
  };

  it('schedules 60 reminders at most', async () => {
    expect(await syncQueue(await createDependencies(FULL_QUEUE_ROWS))).toHaveLength(60);
  });

  it('gives attack and injection reminders priority over earlier doses', async () => {
    const reminders = await syncQueue(await createDependencies(FULL_QUEUE_ROWS));

    const kinds = reminders.map(({ target }) => target.kind);
    expect(kinds.filter((kind) => kind !== 'preventiveDose')).toEqual([
      'attack',
      'injection',
      'injection',
    ]);
  });

  it.each(['en', 'fr'])('names no medication or condition in %s', async (language) => {
    const reminders = await syncQueue(
      await createDependencies({ ...FULL_QUEUE_ROWS, settings: { language } }),
    );

    expect(reminders.map(({ title, body }) => `${title} ${body}`).join()).not.toMatch(
      /erenumab|propranolol|triptan|injection|migraine|attack|crise/i,
    );
  });

  it('restores exactly 3 reminders in two runs after the queue is emptied', async () => {
    const dependencies = await createDependencies({ attacks: [ATTACK], injections: [INJECTION] });
    await syncReminders(dependencies);
    await dependencies.notifications.clearReminders();

    await syncReminders(dependencies);

    expect(await syncQueue(dependencies)).toHaveLength(3);
  });

  it('schedules nothing when the queue is current', async () => {
    const dependencies = await createDependencies(FULL_QUEUE_ROWS);
    await syncReminders(dependencies);
    const scheduleReminder = jest.spyOn(dependencies.notifications, 'scheduleReminder');

    await syncReminders(dependencies);

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('keeps a reminder that the system has yet to deliver after its time', async () => {
    const dependencies = await createDependencies({ attacks: [ATTACK] });
    await syncReminders(dependencies);

    dependencies.clock.setNow('2026-07-01T10:05:00+02:00');

    expect(await syncQueue(dependencies)).toHaveLength(1);
  });

  it('rewrites the text after a language change', async () => {
    const dependencies = await createDependencies({ injections: [INJECTION] });
    await syncReminders(dependencies);

    await saveSettings(dependencies, { language: 'fr' });

    expect(await syncQueue(dependencies)).toMatchObject([
      { title: 'Prévu demain' },
      { title: 'Prévu aujourd’hui' },
    ]);
  });

  it('schedules nothing without permission', async () => {
    const dependencies = await createDependencies({ attacks: [ATTACK] });
    dependencies.notifications.setPermissionStatus('denied');

    expect(await syncQueue(dependencies)).toEqual([]);
  });

  it('rejects when the scheduler returns no queue', async () => {
    const dependencies = await createDependencies();
    jest.spyOn(dependencies.notifications, 'getScheduledReminders').mockResolvedValue(null);

    await expect(syncReminders(dependencies)).rejects.toThrow('getScheduledReminders');
  });
});
