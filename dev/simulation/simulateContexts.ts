import type { DailyContext } from '../../src/types/context';
import type { CalendarDate } from '../../src/types/primitives';
import type { SeededRandom } from '../seededRandom';

const DAYS_PER_YEAR = 365;

/** Returns successive values of a stationary first-order autoregressive process. */
function createAutoregressiveProcess(
  random: SeededRandom,
  mean: number,
  standardDeviation: number,
  autocorrelation: number,
): () => number {
  const noiseDeviation = standardDeviation * Math.sqrt(1 - autocorrelation ** 2);
  let deviation = random.drawNormal(0, standardDeviation);
  return () => {
    deviation = random.drawNormal(autocorrelation * deviation, noiseDeviation);
    return mean + deviation;
  };
}

/**
 * Returns autocorrelated weather and physiology for consecutive `dates`. Short nights and pressure
 * drops each occur on about a fifth of the days.
 */
export function simulateContexts(random: SeededRandom, dates: CalendarDate[]): DailyContext[] {
  const drawPressureHpa = createAutoregressiveProcess(random, 1013, 9.2, 0.7);
  const drawTempC = createAutoregressiveProcess(random, 12, 3.5, 0.75);
  const drawHumidity = createAutoregressiveProcess(random, 70, 9, 0.6);
  const drawAqi = createAutoregressiveProcess(random, 40, 10, 0.65);
  const drawSleepMin = createAutoregressiveProcess(random, 410, 60, 0.25);
  const drawSleepEfficiency = createAutoregressiveProcess(random, 0.87, 0.03, 0.3);
  const drawWakeTimeSdMin = createAutoregressiveProcess(random, 45, 10, 0.85);
  const drawHrvMs = createAutoregressiveProcess(random, 48, 8, 0.5);
  const drawRestingHr = createAutoregressiveProcess(random, 61, 3, 0.6);
  const drawWristTempDeltaC = createAutoregressiveProcess(random, 0, 0.25, 0.5);
  const drawActiveKcal = createAutoregressiveProcess(random, 450, 100, 0.3);
  const seasonOffsetDays = random.drawInteger(1, DAYS_PER_YEAR);
  let previousPressureHpa = drawPressureHpa();

  return dates.map((date, dayIndex) => {
    const summerWeight = Math.sin((2 * Math.PI * (dayIndex + seasonOffsetDays)) / DAYS_PER_YEAR);
    const pressureHpa = drawPressureHpa();
    const pressureDelta24h = pressureHpa - previousPressureHpa;
    previousPressureHpa = pressureHpa;
    const sleepMin = Math.round(drawSleepMin());
    const intenseWorkout = random.drawBoolean(0.15);
    return {
      date,
      capturedAt: null,
      pressureHpa,
      pressureDelta3h: random.drawNormal(pressureDelta24h / 8, 0.8),
      pressureDelta6h: random.drawNormal(pressureDelta24h / 4, 1.2),
      pressureDelta12h: random.drawNormal(pressureDelta24h / 2, 1.6),
      pressureDelta24h,
      tempC: drawTempC() + 8 * summerWeight,
      humidity: Math.round(drawHumidity() - 6 * summerWeight),
      aqi: Math.round(drawAqi()),
      sleepMin,
      sleepEfficiency: drawSleepEfficiency(),
      deepMin: Math.round(sleepMin * random.drawNormal(0.16, 0.03)),
      remMin: Math.round(sleepMin * random.drawNormal(0.22, 0.03)),
      awakenings: random.drawInteger(0, 5),
      wakeTimeSdMin: drawWakeTimeSdMin(),
      hrvSdnnMs: drawHrvMs(),
      hrvRmssdMs: null,
      restingHr: Math.round(drawRestingHr()),
      wristTempDeltaC: drawWristTempDeltaC(),
      activeKcal24h: Math.round(drawActiveKcal()) + (intenseWorkout ? 300 : 0),
      intenseWorkout,
      cycleDay: null,
      cyclePhase: null,
      missing: [],
    };
  });
}
