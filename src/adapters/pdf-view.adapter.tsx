export function PdfView(): null {
  return null;
}
