export type FakeDeviceSecurity = object;

export function createFakeDeviceSecurity(): FakeDeviceSecurity {
  return {};
}
