import {
  analyzeJournal,
  buildAlcoholHabit,
  buildAttacksOn,
  buildContexts,
  listLastDates,
} from '../../../../test/analysisFixtures';
import { buildDailyContext } from '../../../../test/builders';

const ONSET_DATE = '2026-06-30';
const PREVIOUS_DATE = '2026-06-29';
const attacks = buildAttacksOn([ONSET_DATE]);

function getCounts(exposureId, overrides) {
  return analyzeJournal(overrides).evidence.find((item) => item.exposureId === exposureId)?.counts;
}

describe('exposures', () => {
  it.each([
    ['pressureDrop', 'pressureDelta24h', ONSET_DATE, -6.1, -6],
    ['pressureRise', 'pressureDelta24h', ONSET_DATE, 6.1, 6],
    ['lowPressure', 'pressureHpa', ONSET_DATE, 990, 1013],
    ['highTemperature', 'tempC', ONSET_DATE, 30, 20],
    ['highHumidity', 'humidity', ONSET_DATE, 90, 50],
    ['highAqi', 'aqi', ONSET_DATE, 80, 20],
    ['shortSleep', 'sleepMin', PREVIOUS_DATE, 359, 360],
    ['longSleep', 'sleepMin', PREVIOUS_DATE, 600, 420],
    ['lowSleepEfficiency', 'sleepEfficiency', PREVIOUS_DATE, 0.7, 0.9],
    ['irregularWakeTime', 'wakeTimeSdMin', PREVIOUS_DATE, 90, 20],
    ['lowHrv', 'hrvSdnnMs', PREVIOUS_DATE, 30, 50],
    ['lowHrv', 'hrvRmssdMs', PREVIOUS_DATE, 20, 35],
    ['highRestingHr', 'restingHr', PREVIOUS_DATE, 70, 60],
    ['highWristTemp', 'wristTempDeltaC', PREVIOUS_DATE, 0.6, 0],
    ['highActivity', 'activeKcal24h', PREVIOUS_DATE, 900, 400],
    ['intenseWorkout', 'intenseWorkout', PREVIOUS_DATE, true, false],
  ])('%s reads %s of %s', (exposureId, field, exposureDate, exposedValue, usualValue) => {
    const dailyContexts = buildContexts(listLastDates(10), (date) => ({
      [field]: date === exposureDate ? exposedValue : usualValue,
    }));

    expect(getCounts(exposureId, { attacks, dailyContexts })).toMatchObject({
      exposedCount: 1,
      exposedCaseCount: 1,
    });
  });

  it.each([
    ['habit:alcohol:sameDay', ONSET_DATE],
    ['habit:alcohol:previousDay', PREVIOUS_DATE],
  ])('%s reads the answer of %s', (exposureId, yesDate) => {
    const journal = { attacks, ...buildAlcoholHabit(listLastDates(10), [yesDate]) };

    expect(getCounts(exposureId, journal)).toMatchObject({ exposedCount: 1, exposedCaseCount: 1 });
  });

  it('perimenstrual covers the five days around a period start', () => {
    const journal = { settings: { cycleMode: 'health' }, periodStarts: [{ date: '2026-06-20' }] };

    expect(getCounts('perimenstrual', journal)).toMatchObject({
      exposedCount: 5,
      unexposedCount: 8,
    });
  });

  it('include the quarters of a male cycle', () => {
    const settings = {
      journalStartDate: '2026-06-03',
      cycleMode: 'male',
      maleCycleStart: '2026-01-01',
    };

    expect(getCounts('cyclePhase:quarter2', { settings })).toMatchObject({
      exposedCount: 7,
      unexposedCount: 21,
    });
  });

  it('do not include menstrual phases', () => {
    const dailyContexts = [buildDailyContext({ date: ONSET_DATE, cyclePhase: 'luteal' })];

    expect(getCounts('cyclePhase:luteal', { dailyContexts })).toBeUndefined();
  });

  it('rank SDNN and RMSSD separately', () => {
    const rmssdContexts = buildContexts(listLastDates(11).slice(0, 5), (_date, index) => ({
      hrvRmssdMs: 20 + index,
    }));
    const sdnnContexts = buildContexts(listLastDates(6).slice(0, 5), (_date, index) => ({
      hrvSdnnMs: 60 - index,
    }));

    const counts = getCounts('lowHrv', {
      attacks,
      dailyContexts: [...rmssdContexts, ...sdnnContexts],
    });

    expect(counts).toMatchObject({ exposedCount: 2, exposedCaseCount: 1 });
  });
});
