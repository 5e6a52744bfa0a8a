import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NightScene } from '@/components/ui/night-scene';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-application';

export function AboutHeader(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAdapters();

  return (
    <View className="gap-1 overflow-hidden rounded-2xl border border-border p-5">
      <NightScene />
      <Text variant="screenTitle" className="font-extrabold text-night-foreground">
        {t('common.appName')}
      </Text>
      <Text className="max-w-[11rem] text-night-muted">{t('about.tagline')}</Text>
      <Text variant="label" className="pt-20 text-night-muted">
        {t('about.version', { version: appVersion })}
      </Text>
    </View>
  );
}
