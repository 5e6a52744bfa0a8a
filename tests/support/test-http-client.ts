import { assertOnline, type SimulatedDevice } from '@dev/fakes/simulated-device';

/** An `HttpClient` that answers from `setResponse` and rejects for any other URL. */
export function createTestHttpClient(device: SimulatedDevice) {
  const bodies = new Map<string, string | Error | Promise<string>>();
  const contentLengths = new Map<string, number>();
  const requestedUrls: string[] = [];

  return {
    requestedUrls,
    /** `url` has no query. An `Error` body is thrown, and a promise is awaited. */
    setResponse: (url: string, body: string | Error | Promise<string>) => bodies.set(url, body),
    setContentLength: (url: string, byteCount: number) => contentLengths.set(url, byteCount),
    async getText(url: string) {
      requestedUrls.push(url);
      assertOnline(device);
      const body = bodies.get(url.replace(/\?.*/, '')) ?? new Error(`GET ${url}: status 404`);
      if (body instanceof Error) throw body;
      return body;
    },
    async getContentLength(url: string) {
      assertOnline(device);
      return contentLengths.get(url) ?? null;
    },
  };
}
