export function createTestOfficeMap(_device) {
  return {};
}
