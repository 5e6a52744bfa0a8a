export function createBrowserPdfFiles(_device: unknown): object {
  return {};
}
