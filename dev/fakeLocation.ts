export type FakeLocationSource = { setPermissionStatus(status: string): void };

export function createFakeLocationSource(): FakeLocationSource {
  return { setPermissionStatus: () => undefined };
}
