/** Each method rejects on a network error, a non-2xx status or the request deadline. */
export type HttpClient = {
  /** Also rejects when the body exceeds `maxBytes`. */
  getText: (url: string, maxBytes: number) => Promise<string>;
  /** Resolves to null when the HEAD response has no Content-Length. */
  getContentLength: (url: string) => Promise<number | null>;
};
