import { roundNumber } from '../../src/domain/context/rounding';
import type { CycleLookup } from '../../src/domain/cycle/cycleValues';
import { addDays, toDayNumber } from '../../src/domain/dates';
import { resolveLocalTime } from '../../src/domain/instants';
import type { DailyContext, PeriodStart } from '../../src/types/context';
import type { GeneratorContext } from './generatorContext';

const MEAN_PRESSURE_HPA = 1015;

function roundToTenth(value: number): number {
  return roundNumber(value, 1);
}

export function generatePeriodStarts({
  random,
  range,
}: Pick<GeneratorContext, 'random' | 'range'>): PeriodStart[] {
  const periodStarts: PeriodStart[] = [];
  let date = addDays(range.startDate, -random.drawInteger(1, 20));
  while (date < range.endDate) {
    periodStarts.push({ date, source: 'manual' });
    date = addDays(date, random.drawInteger(26, 31));
  }
  return periodStarts;
}

export function generateDailyContexts(
  { clock, random, pastDates }: GeneratorContext,
  getCycleValues: CycleLookup,
): DailyContext[] {
  let pressureHpa = MEAN_PRESSURE_HPA;

  return pastDates.map((date) => {
    const pressureDelta24h = random.drawNormal(0.3 * (MEAN_PRESSURE_HPA - pressureHpa), 4.5);
    pressureHpa += pressureDelta24h;
    const winterWeight = Math.cos((2 * Math.PI * (toDayNumber(date) - 15)) / 365.25);
    const sleepMin = Math.round(random.drawNormal(420, 55));
    const intenseWorkout = random.drawBoolean(0.15);
    const { cycleDay, cyclePhase } = getCycleValues(date);
    return {
      date,
      capturedAt: resolveLocalTime(clock, date, '23:00'),
      pressureHpa: roundToTenth(pressureHpa),
      pressureDelta3h: roundToTenth(random.drawNormal(pressureDelta24h / 8, 0.5)),
      pressureDelta6h: roundToTenth(random.drawNormal(pressureDelta24h / 4, 0.8)),
      pressureDelta12h: roundToTenth(random.drawNormal(pressureDelta24h / 2, 1)),
      pressureDelta24h: roundToTenth(pressureDelta24h),
      tempC: roundToTenth(random.drawNormal(12 - 8 * winterWeight, 3)),
      humidity: random.drawInteger(55, 80) + Math.round(12 * winterWeight),
      aqi: random.drawInteger(15, 55),
      sleepMin,
      sleepEfficiency: random.drawInteger(82, 97) / 100,
      deepMin: Math.round(sleepMin * random.drawNormal(0.16, 0.03)),
      remMin: Math.round(sleepMin * random.drawNormal(0.22, 0.03)),
      awakenings: random.drawInteger(0, 5),
      wakeTimeSdMin: random.drawInteger(15, 60),
      hrvSdnnMs: roundToTenth(random.drawNormal(48, 8)),
      hrvRmssdMs: null,
      restingHr: Math.round(random.drawNormal(61, 3)),
      wristTempDeltaC: roundToTenth(random.drawNormal(0, 0.25)),
      activeKcal24h: random.drawInteger(250, 550) + (intenseWorkout ? 300 : 0),
      intenseWorkout,
      cycleDay,
      cyclePhase,
      missing: [],
    };
  });
}
