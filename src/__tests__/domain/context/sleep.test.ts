import { createFakeClock } from '../../../../dev/fakeClock';
import { buildAttackTarget, buildDayTarget, buildTimeRange } from '../../../../test/contextHelpers';
import { createSleepLookup } from '../../../domain/context/sleep';
import { addDays } from '../../../domain/dates';
import type { SleepSample, SleepStage } from '../../../types/health';

const clock = createFakeClock({ timeZone: 'Europe/Paris' });

/** A sample of the night of `date`. A time before noon is on the next day. */
function buildSample(
  stage: SleepStage,
  times: string,
  { date = '2026-06-10', sourceId = 'watch' } = {},
) {
  const [startAt, endAt] = times
    .split('-')
    .map((time) => `${time < '12:00' ? addDays(date, 1) : date}T${time}:00+02:00`);
  return { ...buildTimeRange(startAt, endAt), stage, sourceId };
}

function summarizeSleep(samples: SleepSample[], target = buildDayTarget('2026-06-10')) {
  return createSleepLookup(clock, samples)(target);
}

describe('a night', () => {
  it('is summarized from its stages', () => {
    const values = summarizeSleep([
      buildSample('inBed', '23:00-07:00'),
      buildSample('light', '23:30-01:00'),
      buildSample('deep', '01:00-02:00'),
      buildSample('awake', '02:00-02:18'),
      buildSample('rem', '02:18-04:00'),
      buildSample('light', '04:00-07:00'),
    ]);

    expect(values).toEqual({
      sleepMin: 432,
      sleepEfficiency: 0.9,
      deepMin: 60,
      remMin: 102,
      awakenings: 1,
      wakeTimeSdMin: null,
    });
  });

  it('counts overlapping intervals once', () => {
    const values = summarizeSleep([
      buildSample('asleep', '23:00-01:18'),
      buildSample('asleep', '23:00-03:40'),
      buildSample('asleep', '23:00-04:30'),
    ]);

    expect(values.sleepMin).toBe(330);
  });

  it('comes from the staged source, even if another recorded more', () => {
    const values = summarizeSleep([
      buildSample('asleep', '22:00-08:00', { sourceId: 'phone' }),
      buildSample('light', '23:00-06:00'),
    ]);

    expect(values.sleepMin).toBe(420);
  });

  it('has only a duration when its source records nothing but sleep', () => {
    expect(summarizeSleep([buildSample('asleep', '23:00-06:00')])).toMatchObject({
      sleepMin: 420,
      sleepEfficiency: null,
      awakenings: null,
      deepMin: null,
      remMin: null,
    });
  });

  it('has no values when only time in bed was recorded', () => {
    expect(summarizeSleep([buildSample('inBed', '23:00-06:00')])).toEqual({});
  });

  it('belongs to its evening when sleep begins after midnight', () => {
    expect(summarizeSleep([buildSample('asleep', '02:00-10:00')]).sleepMin).toBe(480);
  });

  it('includes both parts when a long awakening splits it', () => {
    const samples = [buildSample('light', '23:00-02:00'), buildSample('light', '04:30-07:30')];

    expect(summarizeSleep(samples)).toMatchObject({ sleepMin: 360, awakenings: 1 });
  });

  it.each(['14:00-16:00', '09:30-11:30'])('excludes a nap at %s', (napTimes) => {
    const samples = [buildSample('asleep', napTimes), buildSample('asleep', '23:00-06:00')];

    expect(summarizeSleep(samples).sleepMin).toBe(420);
  });

  it('lasts an hour less when the clocks go forward', () => {
    const range = buildTimeRange('2026-03-28T23:00:00+01:00', '2026-03-29T07:00:00+02:00');

    const values = summarizeSleep(
      [{ ...range, stage: 'asleep', sourceId: 'watch' }],
      buildDayTarget('2026-03-28'),
    );

    expect(values.sleepMin).toBe(420);
  });
});

describe('wake-time variation', () => {
  it('treats times on both sides of midnight as close', () => {
    const values = summarizeSleep([
      buildSample('asleep', '17:00-23:50', { date: '2026-06-08' }),
      buildSample('asleep', '17:00-00:00', { date: '2026-06-09' }),
      buildSample('asleep', '17:00-00:10'),
    ]);

    expect(values.wakeTimeSdMin).toBe(10);
  });

  it('covers 7 nights', () => {
    const values = summarizeSleep([
      buildSample('asleep', '23:00-11:00', { date: '2026-06-03' }),
      buildSample('asleep', '23:00-06:00', { date: '2026-06-04' }),
      buildSample('asleep', '23:00-07:00', { date: '2026-06-09' }),
      buildSample('asleep', '23:00-08:00'),
    ]);

    expect(values.wakeTimeSdMin).toBe(60);
  });
});

describe('the sleep of an attack', () => {
  const samples = [
    buildSample('asleep', '23:00-05:00', { date: '2026-06-09' }),
    buildSample('asleep', '00:30-07:30'),
  ];

  it.each([
    ['in the evening', '2026-06-10T21:00:00+02:00', 360],
    ['after midnight, before sleep', '2026-06-11T00:10:00+02:00', 360],
    ['during sleep', '2026-06-11T04:30:00+02:00', 240],
    ['in the morning', '2026-06-11T09:00:00+02:00', 420],
  ])('is the last sleep before a start %s', (_, startAt, expectedSleepMin) => {
    expect(summarizeSleep(samples, buildAttackTarget(startAt)).sleepMin).toBe(expectedSleepMin);
  });
});
