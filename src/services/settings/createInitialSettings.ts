import { getToday } from '../../domain/instants';
import type { Clock, Device } from '../../types/device';
import { type Settings, settingsSchema } from '../../types/settings';

/** Returns the settings of a new journal, before onboarding. */
export function createInitialSettings(clock: Clock, device: Device): Settings {
  return settingsSchema.parse({
    journalStartDate: getToday(clock),
    language: device.getLocale().language,
  });
}
