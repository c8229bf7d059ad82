import type { StartRequest } from '../src/types/attack';
import type { SurfaceBridge } from '../src/types/surfaces';

export type FakeSurfaceBridge = SurfaceBridge & { sendStartRequest(request: StartRequest): void };

export function createFakeSurfaceBridge(): FakeSurfaceBridge {
  return {
    addRequestListener: () => () => undefined,
    clearStore: async () => undefined,
    sendStartRequest: () => undefined,
  };
}
