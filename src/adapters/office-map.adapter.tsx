export function createOfficeMapAdapter(_mapboxToken: string | undefined): object {
  return {};
}
