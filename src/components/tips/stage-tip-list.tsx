import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { ScrollBody } from '@/components/layout/scroll-body';
import { EmptyState } from '@/components/ui/empty-state';
import type { Stage } from '@/domain/deployment-stage';
import { useAppStore } from '@/hooks/use-application';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useStageTips } from '@/hooks/use-stage-tips';

import { StageSelector } from './stage-selector';
import { StageSummary } from './stage-summary';
import { TipCard } from './tip-card';

export function StageTipList({ currentStage }: { currentStage: Stage }): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState(currentStage);
  const { tips, unreadTips } = useStageTips(stage);
  const refreshControl = useRefreshControl(useAppStore('content', (state) => state.refreshContent));

  return (
    <>
      <StageSelector selectedStage={stage} onSelect={setStage} />
      <ScrollBody key={stage} testID="tip-list" refreshControl={refreshControl}>
        <SavedContentBanner />
        <StageSummary
          stage={stage}
          isCurrent={stage === currentStage}
          readCount={tips.length - unreadTips.length}
          tipCount={tips.length}
        />
        {tips.map((tip) => (
          <TipCard key={tip.id} tip={tip} />
        ))}
        {tips.length === 0 && (
          <EmptyState
            icon={Lightbulb}
            title={t('tips.empty.title')}
            message={t('tips.empty.message')}
          />
        )}
      </ScrollBody>
    </>
  );
}
