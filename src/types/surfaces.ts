import type { Unsubscribe } from './primitives';

export interface SurfaceBridge {
  addRequestListener(listener: () => void): Unsubscribe;
  /** Deletes the queued start requests and the published state. */
  clearStore(): Promise<void>;
}
