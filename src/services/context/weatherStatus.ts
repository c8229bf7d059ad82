import { weatherEnabledState } from '../../data/contextState';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { PermissionStatus } from '../../types/device';
import { applyTimeout } from '../timeout';

export async function isWeatherEnabled(
  { weather }: Dependencies,
  connection: SqlConnection,
): Promise<boolean> {
  return weather.isConfigured && (await weatherEnabledState.getValue(connection));
}

export function loadLocationPermission({ location }: Dependencies): Promise<PermissionStatus> {
  return applyTimeout(location.getPermissionStatus(), 'location.getPermissionStatus');
}
