export type BrowserViewProps = object;
