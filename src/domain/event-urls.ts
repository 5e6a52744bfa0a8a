/** Returns the URL to fetch or copy: a `webcal:` calendar is served over HTTPS. */
export function toDownloadUrl(calendarFeedUrl: string): string {
  return calendarFeedUrl.replace(/^webcal:/i, 'https:');
}

export function toSubscriptionUrl(calendarFeedUrl: string): string {
  return calendarFeedUrl.replace(/^https?:/i, 'webcal:');
}
