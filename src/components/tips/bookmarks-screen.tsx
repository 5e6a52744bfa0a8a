import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { selectStageItems } from '@/domain/content/stage-items';
import { STAGES } from '@/domain/deployment-stage';
import { useAppStore } from '@/hooks/use-application';
import { useRole } from '@/hooks/use-deployment';

import { TipCard } from './tip-card';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const role = useRole();
  const allTips = useAppStore('content', (state) => state.content.tips);
  const bookmarkedTipIds = useAppStore('tips', (state) => state.bookmarkedTipIds);
  const tips = allTips.filter((tip) => bookmarkedTipIds.has(tip.id));
  const stages = STAGES.filter((stage) => tips.some((tip) => tip.stage === stage));

  return (
    <Screen header={<StackHeader title={t('tips.bookmarks.title')} />}>
      <ScrollBody>
        {stages.map((stage) => (
          <Section key={stage} title={t(`common.stages.${stage}`)}>
            {selectStageItems(tips, stage, role).map((tip) => (
              <TipCard key={tip.id} tip={tip} />
            ))}
          </Section>
        ))}
        {tips.length === 0 && (
          <EmptyState
            icon={Bookmark}
            title={t('tips.bookmarks.emptyTitle')}
            message={t('tips.bookmarks.emptyMessage')}
          >
            <Button label={t('tips.bookmarks.browse')} onPress={() => router.dismissTo('/tips')} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
