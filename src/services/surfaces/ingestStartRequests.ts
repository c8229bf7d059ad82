import { parseQueuedRequests } from '../../domain/attacks/queuedRequests';
import type { Dependencies } from '../../types/dependencies';
import { startAttack } from '../attacks/startAttack';
import { applyTimeout } from '../timeout';

/** Moves the taps made outside the app into the journal. A request is deleted after its commit. */
export async function ingestStartRequests(dependencies: Dependencies): Promise<void> {
  const { surfaces, clock } = dependencies;
  const queuedRequests = await applyTimeout(surfaces.listRequests(), 'surfaces.listRequests');
  if (!Array.isArray(queuedRequests)) {
    throw new TypeError(`surfaces.listRequests must return an array, got ${queuedRequests}`);
  }

  for (const request of parseQueuedRequests(clock, queuedRequests)) {
    await startAttack(dependencies, request);
  }
  // A separate loop, so that a file that cannot be deleted blocks no later request.
  for (const { id } of queuedRequests) {
    await applyTimeout(surfaces.deleteRequest(id), 'surfaces.deleteRequest');
  }
}
