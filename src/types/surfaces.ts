import type { Unsubscribe } from './primitives';

/** The file that a widget, a shortcut or the watch wrote for one tap. */
export interface QueuedRequest {
  id: string;
  /** A `StartRequest` as JSON, not yet validated. */
  content: string;
  writtenAtMs: number;
}

/** All that the surfaces outside the app know of the journal. */
export interface SurfaceState {
  openAttackStartMs: number | null;
  /** The watch resends a request until its id is listed here. */
  handledRequestIds: string[];
}

export interface SurfaceBridge {
  listRequests(): Promise<QueuedRequest[]>;
  deleteRequest(requestId: string): Promise<void>;
  /** Calls `listener` whenever the queue may hold a new request. */
  addRequestListener(listener: () => void): Unsubscribe;
  publishState(state: SurfaceState): Promise<void>;
  /** Deletes the queued start requests and the published state. */
  clearStore(): Promise<void>;
  /** Reports each opening of the start link, including the one that launched the app. */
  addStartLinkListener(listener: () => void): Unsubscribe;
}
