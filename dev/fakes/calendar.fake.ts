export function createFakeCalendar(_device: unknown): object {
  return {};
}
