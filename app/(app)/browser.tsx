import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { BrowserScreen } from '@/components/resources/browser-screen';
import { getLinkTarget } from '@/domain/url-policy';
import { useAdapters } from '@/hooks/use-application';

export default function BrowserRoute(): ReactElement {
  // A deep link can supply any value, or several.
  const { url } = useLocalSearchParams();
  const { feedUrl } = useAdapters();
  const isPermitted = typeof url === 'string' && getLinkTarget(url, feedUrl) === 'browser';
  return isPermitted ? <BrowserScreen key={url} url={url} /> : <NotFoundScreen />;
}
