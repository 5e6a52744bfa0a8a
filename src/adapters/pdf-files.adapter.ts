export function createPdfFileAdapter(): object {
  return {};
}
