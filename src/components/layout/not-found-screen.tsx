import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppStore } from '@/hooks/use-application';

import { Screen } from './screen';
import { StackHeader } from './screen-header';
import { ScrollBody } from './scroll-body';

/** For an unknown route, and for a link to a record that no longer exists. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnboarded = useAppStore('profile', (state) => state.preferences.isOnboarded);

  return (
    <Screen header={<StackHeader />}>
      <ScrollBody>
        <EmptyState
          icon={Compass}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button
            label={t('common.notFound.action')}
            onPress={() => router.dismissTo(isOnboarded ? '/' : '/onboarding')}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
