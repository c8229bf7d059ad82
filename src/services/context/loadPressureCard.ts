import { latestWeatherState } from '../../data/contextState';
import { computePressureTrend, type PressureTrend } from '../../domain/context/pressureTrend';
import type { Dependencies } from '../../types/dependencies';
import type { WeatherOutcome } from '../../types/weather';

interface PressureCardData {
  trend: PressureTrend | null;
  outcome: WeatherOutcome | null;
}

/** Reads the latest stored response, so Home never waits for the network. */
export async function loadPressureCard({
  database,
  clock,
}: Dependencies): Promise<PressureCardData> {
  const { outcome, pressureSeries } = await database.runQuery(latestWeatherState.getValue);
  const trend = pressureSeries && computePressureTrend(pressureSeries, clock.getTimestampMs());
  return { trend, outcome };
}
