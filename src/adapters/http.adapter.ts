import { type AxiosResponse, create as createAxios } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { HttpClient } from '@/types/http';

export function createHttpClient(timeoutMs = REQUEST_TIMEOUT_MS): HttpClient {
  const client = createAxios({
    responseType: 'text',
    withCredentials: false,
    headers: { 'Cache-Control': 'no-cache' },
  });

  // On a phone, axios's `timeout` is only an idle interval (iOS) and `maxContentLength` is ignored.
  async function sendRequest(
    method: 'GET' | 'HEAD',
    url: string,
    maxBytes: number,
  ): Promise<AxiosResponse<string>> {
    const controller = new AbortController();
    let abortReason: string | undefined;
    function abortRequest(reason: string): void {
      abortReason = reason;
      controller.abort();
    }

    const timer = setTimeout(() => abortRequest(`exceeds timeoutMs (${timeoutMs})`), timeoutMs);
    try {
      return await client.request<string>({
        method,
        url,
        signal: controller.signal,
        onDownloadProgress: ({ loaded }) => {
          if (loaded > maxBytes) abortRequest(`exceeds maxBytes (${maxBytes})`);
        },
      });
    } catch (error) {
      throw abortReason ? new Error(`${method} ${url} ${abortReason}`) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async getText(url, maxBytes) {
      const { data } = await sendRequest('GET', url, maxBytes);
      // Progress events are throttled, so a fast response can end before one reports its size.
      if (data.length > maxBytes) throw new Error(`GET ${url} exceeds maxBytes (${maxBytes})`);
      return data.replace(/^\uFEFF/, '');
    },
    async getContentLength(url) {
      const { headers } = await sendRequest('HEAD', url, Infinity);
      return Number(headers['content-length']) || null;
    },
  };
}
