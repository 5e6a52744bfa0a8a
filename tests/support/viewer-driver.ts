import { act, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, sendEvent, tapControl } from './app-driver';
import { buildFeed, buildTip } from './build-feed';
import { buildResource } from './build-resource';

export const PAGE_URL = 'https://www.site.example/page';

/** Opens `url` from the link of a tip. */
export async function openLink(url: string, { device = {}, resources = [buildResource()] } = {}) {
  const feed = buildFeed({ resources, tips: [buildTip({ links: [{ label: 'Read more', url }] })] });
  const phone = await launchApp({ url: '/tips/tip-1', feed, device });
  await tapControl(/^Read more/);
  return phone;
}

export const getPdfView = () => screen.getByTestId('pdf-view');
export const getBrowserView = () => screen.getByTestId('browser-view');

export async function requestNavigation(url: string, isTopFrame: boolean) {
  const isPermitted = await act(async () =>
    getBrowserView().props.shouldLoadRequest({ url, isTopFrame }),
  );
  await advanceTime(0);
  return isPermitted;
}

export function changeLocation(url: string) {
  return sendEvent(getBrowserView(), 'locationChange', {
    url,
    canGoBack: true,
    canGoForward: false,
  });
}
