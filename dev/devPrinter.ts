export type DevPdfPrinter = object;

export function createDevPdfPrinter(_files: unknown): DevPdfPrinter {
  return {};
}
