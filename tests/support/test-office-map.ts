export function createTestOfficeMap(_device) {
  return { clearCache: () => Promise.resolve() };
}
