import type { PermissionStatus } from '../src/types/device';
import type { Coordinates, LocationSource } from '../src/types/location';

export const LYON: Coordinates = { latitude: 45.764043, longitude: 4.835659 };

export interface FakeLocationSource extends LocationSource {
  setPermissionStatus(status: PermissionStatus): void;
  /** Null leaves the device without a position fix. */
  setCoordinates(coordinates: Coordinates | null): void;
}

export function createFakeLocationSource(): FakeLocationSource {
  let permissionStatus: PermissionStatus = 'granted';
  let coordinates: Coordinates | null = LYON;

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') {
        permissionStatus = 'granted';
      }
    },
    async getCoordinates() {
      if (permissionStatus !== 'granted' || coordinates === null) {
        throw new Error(`no position fix, with permissionStatus ${permissionStatus}`);
      }
      return coordinates;
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setCoordinates(newCoordinates) {
      coordinates = newCoordinates;
    },
  };
}
