import * as Location from 'expo-location';
import { MS_PER_MINUTE } from '../domain/instants';
import type { LocationSource } from '../types/location';

const MAX_FIX_AGE_MS = 15 * MS_PER_MINUTE;

export function createLocationSource(): LocationSource {
  return {
    async getPermissionStatus() {
      const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async getCoordinates() {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Low,
          // Android's prompt to turn location on would cover the start button at every launch.
          mayShowUserSettingsDialog: false,
        }));
      return { latitude: coords.latitude, longitude: coords.longitude };
    },
  };
}
