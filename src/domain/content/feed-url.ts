export const FEED_FILE_NAME = 'content.json';

/**
 * Returns the URL of content.json for the EXPO_PUBLIC_FEED_URL `setting`, which may name the
 * file or its directory, or null when `setting` is empty.
 */
export function buildFeedUrl(setting: string | undefined, isRelease: boolean): string | null {
  const url = setting?.trim();
  if (!url) return null;
  const schemePattern = isRelease ? /^https:\/\/./ : /^https?:\/\/./;
  if (!schemePattern.test(url)) {
    throw new Error(`EXPO_PUBLIC_FEED_URL must start with "https://", received "${url}"`);
  }
  if (url.endsWith(`/${FEED_FILE_NAME}`)) return url;
  return `${url.replace(/\/+$/, '')}/${FEED_FILE_NAME}`;
}
