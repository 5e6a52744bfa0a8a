export const FEED_FILE_NAME = 'content.json';

/**
 * Returns the address of content.json for the EXPO_PUBLIC_FEED_URL `setting`, which may name the
 * file or its directory, or null when `setting` is empty.
 */
export function buildFeedUrl(setting: string | undefined, isRelease: boolean): string | null {
  const address = setting?.trim();
  if (!address) return null;
  const schemePattern = isRelease ? /^https:\/\/./ : /^https?:\/\/./;
  if (!schemePattern.test(address)) {
    throw new Error(`EXPO_PUBLIC_FEED_URL must start with "https://", received "${address}"`);
  }
  if (address.endsWith(`/${FEED_FILE_NAME}`)) return address;
  return `${address.replace(/\/+$/, '')}/${FEED_FILE_NAME}`;
}
