import { findAttack } from '../../data/attackRepository';
import { findContextSnapshot } from '../../data/contextRepository';
import { latestWeatherState, weatherEnabledState } from '../../data/contextState';
import type { ContextSource } from '../../domain/context/fields';
import { canRetryWeather, getCaptureStartDate } from '../../domain/context/targets';
import { getInstantDate, getNow, getToday, toTimestampMs } from '../../domain/instants';
import type { ContextSnapshot } from '../../types/context';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Clock } from '../../types/device';
import type { Instant } from '../../types/primitives';

export type MissingReason =
  | 'weatherUnconfigured'
  | 'weatherOff'
  | 'weatherNoPermission'
  | 'weatherPending'
  | 'weatherFinal'
  | 'healthPending'
  | 'healthFinal'
  | 'noPeriodStart';

export interface AttackContext {
  snapshot: ContextSnapshot;
  /** Explains the missing fields of each source, if it has any. */
  missingReasons: Record<ContextSource, MissingReason>;
}

function isInCaptureRange(clock: Clock, startAt: Instant): boolean {
  return getInstantDate(startAt) >= getCaptureStartDate(getToday(clock));
}

async function getWeatherReason(
  { clock, weather }: Dependencies,
  connection: SqlConnection,
  snapshot: ContextSnapshot,
  startAt: Instant,
): Promise<MissingReason> {
  if (!weather.isConfigured) {
    return 'weatherUnconfigured';
  }
  if (!(await weatherEnabledState.getValue(connection))) {
    return 'weatherOff';
  }
  const { outcome, location } = await latestWeatherState.getValue(connection);
  if (outcome === 'noPermission') {
    return 'weatherNoPermission';
  }
  const isBeforeArrival = location !== null && toTimestampMs(startAt) < location.startMs;
  const canRetry = canRetryWeather(snapshot, getNow(clock)) && isInCaptureRange(clock, startAt);
  return canRetry && !isBeforeArrival ? 'weatherPending' : 'weatherFinal';
}

/** Returns null until the attack has a snapshot. */
export function loadAttackContext(
  dependencies: Dependencies,
  attackId: string,
): Promise<AttackContext | null> {
  const { database, clock } = dependencies;
  return database.runQuery(async (connection) => {
    const attack = await findAttack(connection, attackId);
    const snapshot = attack?.contextId && (await findContextSnapshot(connection, attack.contextId));
    if (!snapshot) {
      return null;
    }
    return {
      snapshot,
      missingReasons: {
        weather: await getWeatherReason(dependencies, connection, snapshot, attack.startAt),
        health: isInCaptureRange(clock, attack.startAt) ? 'healthPending' : 'healthFinal',
        cycle: 'noPeriodStart',
      },
    };
  });
}
