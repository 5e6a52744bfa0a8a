import { createHttpClient } from '@/adapters/http.adapter';
import type { HttpClient } from '@/types/http';

import { assertOnline, type SimulatedDevice } from '../fakes/simulated-device';
import { addScenarioToUrl } from '../feed-server/server-scenarios';

/** Returns the URL to request for `url` on `device`. Throws while `device` is offline. */
export function resolveRequestUrl(device: SimulatedDevice, url: string): string {
  assertOnline(device);
  return addScenarioToUrl(url, device.getState().serverScenario);
}

/** The real HTTP client, subject to the connection and the server scenario of `device`. */
export function createBrowserHttpClient(device: SimulatedDevice, timeoutMs?: number): HttpClient {
  const client = createHttpClient(timeoutMs);
  return {
    getText: async (url, maxBytes) => client.getText(resolveRequestUrl(device, url), maxBytes),
    getContentLength: async (url) => client.getContentLength(resolveRequestUrl(device, url)),
  };
}
