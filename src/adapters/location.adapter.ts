export function createLocationAdapter(): object {
  return {};
}
