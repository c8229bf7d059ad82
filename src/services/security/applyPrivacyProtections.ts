import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

/** Must be repeated: iOS can reset the backup exclusion, and Android creates a new window. */
export async function applyPrivacyProtections({ security }: Dependencies): Promise<void> {
  await Promise.all([
    applyTimeout(security.excludeFromSystemBackup(), 'security.excludeFromSystemBackup'),
    applyTimeout(security.hideAppSwitcherPreview(), 'security.hideAppSwitcherPreview'),
  ]);
}
