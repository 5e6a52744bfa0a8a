export function createBrowserOfficeMap(_device: unknown): object {
  return {};
}
