export type FakeKeyStore = object;

export function createFakeKeyStore(): FakeKeyStore {
  return {};
}
