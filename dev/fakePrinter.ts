export type FakePdfPrinter = object;

export function createFakePdfPrinter(_files: unknown): FakePdfPrinter {
  return {};
}
