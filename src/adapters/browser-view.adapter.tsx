export function BrowserView(): null {
  return null;
}
