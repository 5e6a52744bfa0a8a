import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { SearchButton } from '@/components/search/search-button';
import { IconButton } from '@/components/ui/icon-button';
import { useCurrentStage } from '@/hooks/use-deployment';

import { StageTipList } from './stage-tip-list';

export function TipsScreen(): ReactElement {
  const { t } = useTranslation();
  const currentStage = useCurrentStage();

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.tips')}>
          <IconButton
            icon={Bookmark}
            label={t('tips.bookmarks.title')}
            onPress={() => router.navigate('/bookmarks')}
          />
          <SearchButton />
        </TabHeader>
      }
    >
      {/* The key moves the selection to a stage that has just begun. */}
      <StageTipList key={currentStage} currentStage={currentStage} />
    </Screen>
  );
}
