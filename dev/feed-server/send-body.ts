import type { Response } from 'express';

/** Sends `body`, or only its first half in the `truncated` scenario. */
export function sendBody(response: Response, contentType: string, body: string): void {
  const isTruncated = response.req.query.scenario === 'truncated';
  response.type(contentType).send(isTruncated ? body.slice(0, body.length / 2) : body);
}
