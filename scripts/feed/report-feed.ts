import { isUtf8 } from 'node:buffer';

import { z } from 'zod';

import { MAX_FEED_BYTES } from '@/constants/limits';
import { type ContentFeed, parseContentFeed } from '@/domain/content/content-feed';

import { ENCODING_MESSAGE } from './content-error';
import { findOmissions } from './find-omissions';

/** `isValid` is false when the app would reject the file or omit any part of it. */
export type Report = { isValid: boolean; lines: string[] };

/** Reports what the app would show and skip for the content.json in `bytes`. */
export function reportFeed(bytes: Buffer): Report {
  if (bytes.length > MAX_FEED_BYTES) {
    return reportRejection(
      `The size, ${bytes.length} bytes, exceeds the limit of ${MAX_FEED_BYTES}.`,
    );
  }
  if (!isUtf8(bytes)) return reportRejection(ENCODING_MESSAGE);
  try {
    return reportDocument(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    if (error instanceof SyntaxError) return reportRejection(`Invalid JSON: ${error.message}`);
    if (error instanceof z.ZodError) return reportRejection(z.prettifyError(error));
    throw error;
  }
}

export function reportRejection(reason: string): Report {
  return { isValid: false, lines: ['The app cannot use this file.', reason] };
}

/** Returns one indented line for each top-level field of `feed`. */
export function summarizeFeed(feed: ContentFeed): string[] {
  return [
    `  version: ${feed.version}`,
    `  contactAddress: ${feed.contactAddress}`,
    `  calendarFeedUrl: ${feed.calendarFeedUrl ?? 'none'}`,
    ...Object.entries(feed).flatMap(([name, value]) =>
      Array.isArray(value) ? [`  ${name}: ${value.length}`] : [],
    ),
  ];
}

function reportDocument(document: unknown): Report {
  const parsedFeed = parseContentFeed(document);
  const omissions = findOmissions(document, parsedFeed);
  return {
    isValid: omissions.length === 0,
    lines: [
      'The app would show:',
      ...summarizeFeed(parsedFeed.feed),
      omissions.length === 0 ? 'The app would skip nothing.' : 'The app would skip:',
      ...omissions.map((omission) => `  ${omission}`),
    ],
  };
}
