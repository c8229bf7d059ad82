import { getSuccessorDates, resizeReminderTimes } from '../../../domain/treatments/schedules';

describe('resizeReminderTimes', () => {
  it.each([
    [[], 2, ['08:00', '20:00']],
    [['22:00'], 2, ['08:00', '22:00']],
    [['08:00', '20:00'], 4, ['08:00', '13:00', '17:00', '20:00']],
    [['07:30', '21:00'], 1, ['07:30']],
  ])('resizes %j for %i doses a day to %j', (reminderTimes, dosesPerDay, expected) => {
    expect(resizeReminderTimes(reminderTimes, dosesPerDay)).toEqual(expected);
  });
});

describe('getSuccessorDates', () => {
  it.each([
    ['2026-06-01', null, { startDate: '2026-06-30', endDate: null }],
    ['2026-06-30', null, { startDate: '2026-07-01', endDate: null }],
    ['2026-06-01', '2026-06-10', { startDate: '2026-06-30', endDate: null }],
    ['2026-06-01', '2026-08-31', { startDate: '2026-06-30', endDate: '2026-08-31' }],
  ])('succeeds a schedule from %s to %s with %j on 30 June', (startDate, endDate, expected) => {
    expect(getSuccessorDates({ startDate, endDate }, '2026-06-30')).toEqual(expected);
  });
});
