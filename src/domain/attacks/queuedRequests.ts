import { type StartRequest, startRequestSchema } from '../../types/attack';
import type { Clock } from '../../types/device';
import type { QueuedRequest } from '../../types/surfaces';
import { getInstantOffsetMin, toInstant, toLocalInstant, toTimestampMs } from '../instants';

/** Only a tap creates a file, so a malformed one counts as a tap at the time it was written. */
function parseContent(clock: Clock, { id, content, writtenAtMs }: QueuedRequest): StartRequest {
  try {
    return startRequestSchema.parse(JSON.parse(content));
  } catch {
    return { id, requestedAt: toLocalInstant(clock, writtenAtMs), source: 'widget' };
  }
}

/** A watch's clock can be ahead of the phone's, and an attack cannot start in the future. */
function clampToNow(clock: Clock, request: StartRequest): StartRequest {
  const timestampMs = Math.min(toTimestampMs(request.requestedAt), clock.getTimestampMs());
  const utcOffsetMin = getInstantOffsetMin(request.requestedAt);
  return { ...request, requestedAt: toInstant(timestampMs, utcOffsetMin) };
}

/** Returns one valid request for each of `queuedRequests`, oldest first. */
export function parseQueuedRequests(clock: Clock, queuedRequests: QueuedRequest[]): StartRequest[] {
  return queuedRequests
    .map((queuedRequest) => clampToNow(clock, parseContent(clock, queuedRequest)))
    .sort((a, b) => toTimestampMs(a.requestedAt) - toTimestampMs(b.requestedAt));
}
