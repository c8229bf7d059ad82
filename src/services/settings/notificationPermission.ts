import type { Dependencies } from '../../types/dependencies';
import type { PermissionStatus } from '../../types/device';
import { runJob } from '../jobs/runJobs';
import { applyTimeout } from '../timeout';

export function loadNotificationPermission({
  notifications,
}: Dependencies): Promise<PermissionStatus> {
  return applyTimeout(notifications.getPermissionStatus(), 'notifications.getPermissionStatus');
}

export async function requestNotificationPermission(dependencies: Dependencies): Promise<void> {
  await dependencies.notifications.requestPermission();
  void runJob(dependencies, 'syncReminders');
}
