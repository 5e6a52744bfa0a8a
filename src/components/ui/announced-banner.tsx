import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { useAdapters } from '@/hooks/use-application';

import { Banner } from './banner';

/** A banner that answers an action. iOS has no live regions, so it announces its own message. */
export function AnnouncedBanner(props: ComponentProps<typeof Banner>): ReactElement {
  const { system } = useAdapters();
  useEffect(() => system.announceMessage(props.message), [system, props.message]);
  return <Banner {...props} />;
}
