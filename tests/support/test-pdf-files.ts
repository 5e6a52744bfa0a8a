export function createTestPdfFiles(_device) {
  return {};
}
