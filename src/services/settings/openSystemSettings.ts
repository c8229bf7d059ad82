import type { Dependencies } from '../../types/dependencies';

export function openSystemSettings({ device }: Dependencies): Promise<void> {
  return device.openSystemSettings();
}
