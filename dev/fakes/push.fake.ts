export function createFakePushService(_device: unknown): object {
  return {};
}
export type FakePushService = object;
