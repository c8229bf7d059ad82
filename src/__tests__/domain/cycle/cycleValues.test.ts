import { buildSettings } from '../../../../test/builders';
import { computeMedianCycleLength, createCycleLookup } from '../../../domain/cycle/cycleValues';

function buildPeriodStarts(...dates: string[]) {
  return dates.map((date) => ({ date, source: 'manual' as const }));
}

function createMenstrualLookup(...dates: string[]) {
  return createCycleLookup(buildSettings({ cycleMode: 'health' }), buildPeriodStarts(...dates));
}

describe('male cycle', () => {
  const settings = buildSettings({ cycleMode: 'male', maleCycleStart: '2026-03-20' });

  it.each([
    ['2026-03-19', 28, 'quarter4'],
    ['2026-03-20', 1, 'quarter1'],
    ['2026-03-26', 7, 'quarter1'],
    ['2026-03-27', 8, 'quarter2'],
    ['2026-03-30', 11, 'quarter2'],
    ['2026-04-03', 15, 'quarter3'],
    ['2026-04-17', 1, 'quarter1'],
  ])('counts %s as day %i, in %s', (date, cycleDay, cyclePhase) => {
    const getCycleValues = createCycleLookup(settings, []);

    expect(getCycleValues(date)).toEqual({ cycleDay, cyclePhase, perimenstrual: null });
  });

  it('has no cycle day without a start date', () => {
    const getCycleValues = createCycleLookup({ ...settings, maleCycleStart: null }, []);

    expect(getCycleValues('2026-03-30').cycleDay).toBeNull();
  });
});

describe('menstrual cycle', () => {
  it.each([
    ['2026-02-28', null],
    ['2026-03-01', 1],
    ['2026-04-30', 61],
    ['2026-05-01', null],
  ])('gives %s the cycle day %s after a single start on 1 March', (date, expectedDay) => {
    expect(createMenstrualLookup('2026-03-01')(date).cycleDay).toBe(expectedDay);
  });

  it.each([
    ['2026-03-05', 'menstrual'],
    ['2026-03-06', 'follicular'],
    ['2026-03-12', 'follicular'],
    ['2026-03-13', 'ovulation'],
    ['2026-03-15', 'ovulation'],
    ['2026-03-16', 'luteal'],
  ])('puts %s in the %s phase of a first cycle', (date, expectedPhase) => {
    expect(createMenstrualLookup('2026-03-01')(date).cyclePhase).toBe(expectedPhase);
  });

  it('places ovulation 14 days before the end of the median cycle', () => {
    const getCycleValues = createMenstrualLookup('2026-01-26', '2026-03-01');

    expect(getCycleValues('2026-03-20').cyclePhase).toBe('ovulation');
  });

  it.each([
    ['2026-02-26', null],
    ['2026-02-27', true],
    ['2026-03-03', true],
    ['2026-03-04', false],
    ['2026-03-26', false],
    ['2026-03-27', true],
  ])('gives %s the perimenstrual value %s', (date, expectedValue) => {
    const getCycleValues = createMenstrualLookup('2026-03-29', '2026-03-01');

    expect(getCycleValues(date).perimenstrual).toBe(expectedValue);
  });

  it('ignores period starts when the cycle is off', () => {
    const getCycleValues = createCycleLookup(buildSettings(), buildPeriodStarts('2026-03-01'));

    expect(getCycleValues('2026-03-01')).toEqual({
      cycleDay: null,
      cyclePhase: null,
      perimenstrual: null,
    });
  });
});

describe('computeMedianCycleLength', () => {
  it('ignores an interval of more than 60 days', () => {
    const periodStarts = buildPeriodStarts('2026-01-01', '2026-01-31', '2026-06-01');

    expect(computeMedianCycleLength(periodStarts)).toBe(30);
  });

  it('returns null for a single start', () => {
    expect(computeMedianCycleLength(buildPeriodStarts('2026-01-01'))).toBeNull();
  });
});
