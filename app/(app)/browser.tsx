import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { BrowserScreen } from '@/components/resources/browser-screen';
import { getLinkTarget } from '@/domain/url-policy';
import { useAdapters } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function BrowserRoute(): ReactElement {
  const url = useRouteParameter('url');
  const { feedUrl } = useAdapters();
  const isPermitted = getLinkTarget(url, feedUrl) === 'browser';
  return isPermitted ? <BrowserScreen key={url} url={url} /> : <NotFoundScreen />;
}
