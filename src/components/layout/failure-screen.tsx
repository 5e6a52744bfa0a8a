import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

type FailureScreenProps = { kind: 'startup' | 'render'; onRetry: () => void };

/** Needs neither the stores nor the router, because either may be what failed. */
export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="grow justify-center px-4 py-16"
    >
      <EmptyState
        icon={TriangleAlert}
        tone="accent"
        title={t(`common.failure.${kind}.title`)}
        message={t(`common.failure.${kind}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
