export function TestPdfView() {
  return null;
}

export function TestBrowserView() {
  return null;
}
