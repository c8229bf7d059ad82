import { Platform } from 'react-native';
import type { HealthSource } from '../../types/health';
import { createHealthConnectSource } from './healthConnectSource';
import { createHealthKitSource } from './healthKitSource';

export function createHealthSource(): HealthSource {
  return Platform.OS === 'android' ? createHealthConnectSource() : createHealthKitSource();
}
