export function createCalendarAdapter(): object {
  return {};
}
