import { useMemo } from 'react';

import type { HelpLine } from '@/domain/content/item-schemas';
import { localizeFeed } from '@/domain/content/localize-feed';
import { getStarterFeed } from '@/services/content/starter-content';

import { useAppStore } from './use-application';

/** Returns the feed's help lines, or the bundled ones when it has none. Excludes 911 and 9-8-8. */
export function useHelpLines(): HelpLine[] {
  const feedLines = useAppStore('content', (state) => state.content.helpLines);
  const language = useAppStore('profile', (state) => state.language);

  return useMemo(
    () => (feedLines.length > 0 ? feedLines : localizeFeed(getStarterFeed(), language).helpLines),
    [feedLines, language],
  );
}
