import type { PermissionStatus } from './device';

/** In decimal degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationSource {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Needs the permission. Rejects when the device cannot determine its position. */
  getCoordinates(): Promise<Coordinates>;
}
