export type PdfFileAdapter = object;
export type PdfViewProps = object;
