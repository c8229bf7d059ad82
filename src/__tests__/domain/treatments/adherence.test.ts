import { buildPreventiveDose, buildPreventiveSchedule } from '../../../../test/builders';
import { buildDailyDoses } from '../../../../test/treatmentBuilders';
import { computeAdherence } from '../../../domain/treatments/adherence';

const medicationId = 'propranolol';
const LAST_90_DAYS = { startDate: '2026-04-02', endDate: '2026-06-30' };

function computeOn30June(scheduleFields, doses = [], range = LAST_90_DAYS) {
  const schedules = scheduleFields.map((fields) =>
    buildPreventiveSchedule({ medicationId, ...fields }),
  );
  return computeAdherence(medicationId, { schedules, doses, range, today: '2026-06-30' });
}

describe('computeAdherence', () => {
  it('is 100% over 90 days for a preventive begun 10 days ago and always taken', () => {
    const adherence = computeOn30June(
      [{ startDate: '2026-06-20' }],
      buildDailyDoses('2026-06-20', 10),
    );

    expect(adherence).toEqual({ takenCount: 10, scheduledCount: 10, ratio: 1 });
  });

  it('counts a past dose without a record as not taken', () => {
    const adherence = computeOn30June(
      [{ startDate: '2026-06-20' }],
      buildDailyDoses('2026-06-20', 7),
    );

    expect(adherence.ratio).toBe(0.7);
  });

  it('counts only the taken doses of today', () => {
    const adherence = computeOn30June(
      [{ startDate: '2026-06-30', dosesPerDay: 3 }],
      buildDailyDoses('2026-06-30', 1),
    );

    expect(adherence).toEqual({ takenCount: 1, scheduledCount: 1, ratio: 1 });
  });

  it('adds up the schedules on both sides of a change of dose', () => {
    const adherence = computeOn30June([
      { startDate: '2026-06-01', endDate: '2026-06-19' },
      { startDate: '2026-06-20', dosesPerDay: 2 },
    ]);

    expect(adherence.scheduledCount).toBe(39);
  });

  it('counts every day of a range that ends before today', () => {
    const may = { startDate: '2026-05-01', endDate: '2026-05-31' };

    expect(computeOn30June([{ startDate: '2026-01-01' }], [], may).scheduledCount).toBe(31);
  });

  it.each([
    ['starts today', { startDate: '2026-06-30' }],
    ['starts later', { startDate: '2026-07-05' }],
    ['ended before the range', { startDate: '2026-01-01', endDate: '2026-04-01' }],
    ['belongs to another medication', { medicationId: 'topiramate' }],
  ])('is null when the schedule %s', (_description, scheduleFields) => {
    expect(computeOn30June([scheduleFields]).ratio).toBeNull();
  });

  it.each([
    ['precedes the schedule', { date: '2026-05-31' }],
    ['exceeds dosesPerDay', { doseIndex: 1 }],
    ['was unchecked', { taken: false }],
    ['belongs to another medication', { medicationId: 'topiramate' }],
  ])('ignores a dose that %s', (_description, doseFields) => {
    const dose = buildPreventiveDose({ medicationId, ...doseFields });

    expect(computeOn30June([{ startDate: '2026-06-01' }], [dose]).takenCount).toBe(0);
  });
});
