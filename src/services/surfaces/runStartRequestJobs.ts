import type { Dependencies } from '../../types/dependencies';
import { runChangeJobs, runJob } from '../jobs/runJobs';

/** Handles a tap while App is not mounted, so no listener runs the change jobs. */
export async function runStartRequestJobs(dependencies: Dependencies): Promise<void> {
  await runJob(dependencies, 'ingestStartRequests');
  await runChangeJobs(dependencies);
}
