import type { StartRequest } from '../src/types/attack';
import type { Unsubscribe } from '../src/types/primitives';
import type { QueuedRequest, SurfaceBridge, SurfaceState } from '../src/types/surfaces';

export interface FakeSurfaceBridge extends SurfaceBridge {
  /** Queues `request`, as a tap on a widget or on the watch does. */
  sendStartRequest(request: StartRequest): void;
  /** Queues a file with any content. */
  enqueueRequest(queuedRequest: QueuedRequest): void;
  openStartLink(): void;
  getPublishedState(): SurfaceState | null;
}

function addListener(listeners: Set<() => void>, listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeSurfaceBridge(): FakeSurfaceBridge {
  const requestsById = new Map<string, QueuedRequest>();
  const requestListeners = new Set<() => void>();
  const linkListeners = new Set<() => void>();
  let publishedState: SurfaceState | null = null;

  function enqueueRequest(queuedRequest: QueuedRequest): void {
    requestsById.set(queuedRequest.id, queuedRequest);
    requestListeners.forEach((listener) => listener());
  }

  return {
    listRequests: async () => [...requestsById.values()],
    async deleteRequest(requestId) {
      requestsById.delete(requestId);
    },
    async publishState(state) {
      publishedState = state;
    },
    async clearStore() {
      requestsById.clear();
      publishedState = null;
    },
    addRequestListener: (listener) => addListener(requestListeners, listener),
    addStartLinkListener: (listener) => addListener(linkListeners, listener),
    enqueueRequest,
    sendStartRequest: (request) =>
      enqueueRequest({
        id: request.id,
        content: JSON.stringify(request),
        writtenAtMs: Date.parse(request.requestedAt),
      }),
    openStartLink: () => linkListeners.forEach((listener) => listener()),
    getPublishedState: () => publishedState,
  };
}
