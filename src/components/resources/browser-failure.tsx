import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useApplication } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';

/** Replaces a page that did not load. Also calls `onRetry` when the connection returns. */
export function BrowserFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { environment } = useApplication().stores;
  const isOffline = useIsOffline();
  const kind = isOffline ? 'offline' : 'error';

  useEffect(
    () =>
      environment.subscribe((state, previousState) => {
        if (previousState.connectionType === 'offline' && state.connectionType !== 'offline')
          onRetry();
      }),
    [environment, onRetry],
  );

  return (
    <ScrollBody>
      <EmptyState
        icon={isOffline ? CloudOff : Unplug}
        tone={isOffline ? 'accent' : 'destructive'}
        title={t(`resources.browser.${kind}.title`)}
        message={t(`resources.browser.${kind}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollBody>
  );
}
