export function createFakeLocation(_device: unknown): object {
  return {};
}
