export type FakeHealthSource = { setPermissionStatus(status: string): void };

export function createFakeHealthSource(_clock: unknown): FakeHealthSource {
  return { setPermissionStatus: () => undefined };
}
