export function createFrameBrowserView(_device: unknown): () => null {
  return () => null;
}
