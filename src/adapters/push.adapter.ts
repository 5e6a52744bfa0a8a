export function createPushService(): object {
  return {};
}
