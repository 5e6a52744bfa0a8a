/** The app itself loads only `https:` addresses and those on the origin of `feedUrl`. */
export function canLoadUrl(url: string, feedUrl: string | null): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, origin } = new URL(url);
  if (protocol === 'https:') return true;
  return protocol === 'http:' && feedUrl !== null && origin === new URL(feedUrl).origin;
}
