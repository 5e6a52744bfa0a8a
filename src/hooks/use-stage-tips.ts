import { useMemo } from 'react';

import type { Tip } from '@/domain/content/item-schemas';
import { selectStageItems } from '@/domain/content/stage-items';
import type { Stage } from '@/domain/deployment-stage';

import { useAppStore } from './use-application';
import { useRole } from './use-deployment';

/** Returns the tips of `stage` in reading order. */
export function useStageTips(stage: Stage): { tips: Tip[]; unreadTips: Tip[] } {
  const allTips = useAppStore('content', (state) => state.content.tips);
  const readTipIds = useAppStore('tips', (state) => state.readTipIds);
  const role = useRole();

  return useMemo(() => {
    const tips = selectStageItems(allTips, stage, role);
    return { tips, unreadTips: tips.filter((tip) => !readTipIds.has(tip.id)) };
  }, [allTips, readTipIds, role, stage]);
}
