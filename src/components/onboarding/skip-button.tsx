import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

export function SkipButton(): ReactElement {
  const { t } = useTranslation();
  const awaitWrite = useWrite();
  const updatePreferences = useAppStore('profile', (state) => state.updatePreferences);

  return (
    <Button
      label={t('onboarding.skip')}
      variant="ghost"
      onPress={() => void awaitWrite(updatePreferences({ isOnboarded: true }))}
    />
  );
}
