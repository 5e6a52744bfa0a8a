export function createFakeMail(_device: unknown): object {
  return {};
}
