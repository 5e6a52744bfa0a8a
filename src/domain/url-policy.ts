/** Where a link opens: the in-app browser, the PDF viewer, another app, or nowhere. */
type LinkTarget = 'browser' | 'pdf' | 'system' | 'blocked';

// The feed drops the last three, but a web page or a PDF can link to a help line with them.
const SYSTEM_PROTOCOLS = new Set(['http:', 'tel:', 'sms:', 'mailto:']);

/** The app itself loads only `https:` URLs and those on the origin of `feedUrl`. */
export function canLoadUrl(url: string, feedUrl: string | null): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, origin } = new URL(url);
  if (protocol === 'https:') return true;
  return protocol === 'http:' && feedUrl !== null && origin === new URL(feedUrl).origin;
}

/** `canLoadUrl`, plus the local documents with which a web view initializes a frame. */
export function canLoadFrame(url: string, feedUrl: string | null): boolean {
  return url === 'about:blank' || url === 'about:srcdoc' || canLoadUrl(url, feedUrl);
}

export function getLinkTarget(url: string, feedUrl: string | null): LinkTarget {
  if (!URL.canParse(url)) return 'blocked';
  const { protocol, pathname } = new URL(url);
  if (canLoadUrl(url, feedUrl)) return /\.pdf$/i.test(pathname) ? 'pdf' : 'browser';
  return SYSTEM_PROTOCOLS.has(protocol) ? 'system' : 'blocked';
}

/** Returns the host of `url` without its port, its credentials and a leading "www.". */
export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
