import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownCard } from '@/components/clock/countdown-card';
import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { SearchButton } from '@/components/search/search-button';
import { useAppStore } from '@/hooks/use-application';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { FeatureGrid } from './feature-grid';
import { UpNext } from './up-next';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useAppStore('content', (state) => state.refreshContent));

  return (
    <Screen
      header={
        <TabHeader title={t('common.appName')}>
          <SearchButton />
        </TabHeader>
      }
    >
      <ScrollBody refreshControl={refreshControl}>
        <CountdownCard />
        <FeatureGrid />
        <SavedContentBanner />
        <UpNext />
      </ScrollBody>
    </Screen>
  );
}
