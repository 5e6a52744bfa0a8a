import { setTimeout as sleep } from 'node:timers/promises';

import { type Response, Router } from 'express';

import { buildSamplePdf } from './build-sample-pdf';
import { SAMPLE_PAGES } from './sample-pages';
import { SAMPLE_PATH, SAMPLE_PDFS } from './sample-resources';

// 3 MB/s, so that a download's progress is visible.
const CHUNK_BYTES = 150_000;
const CHUNK_INTERVAL_MS = 50;

/** Sends `bytes`, or closes the connection after half of them in the `truncated` scenario. */
async function sendThrottledPdf(response: Response, bytes: Uint8Array): Promise<void> {
  response.type('pdf').set('Content-Length', String(bytes.length));
  if (response.req.method === 'HEAD') {
    response.end();
    return;
  }

  const isTruncated = response.req.query.scenario === 'truncated';
  const body = isTruncated ? bytes.subarray(0, bytes.length / 2) : bytes;
  for (let offset = 0; offset < body.length && !response.destroyed; offset += CHUNK_BYTES) {
    response.write(body.subarray(offset, offset + CHUNK_BYTES));
    await sleep(CHUNK_INTERVAL_MS);
  }
  if (isTruncated) response.destroy();
  else response.end();
}

export function createSampleResourceRouter(): Router {
  const router = Router();
  for (const sample of SAMPLE_PDFS) {
    router.get(`${SAMPLE_PATH}/${sample.fileName}`, async (_request, response) => {
      await sendThrottledPdf(response, await buildSamplePdf(sample));
    });
  }
  for (const [fileName, html] of Object.entries(SAMPLE_PAGES)) {
    router.get(`${SAMPLE_PATH}/${fileName}`, (_request, response) => {
      response.type('html').send(html);
    });
  }
  return router;
}
