import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function PrivacySummary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-2 rounded-lg bg-primary-container p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldCheck} color="primary" />
        <Text role="heading" variant="section" className="flex-1 text-primary">
          {t('about.privacy.heading')}
        </Text>
      </View>
      <Text>{t('about.privacy.summary')}</Text>
      {children}
    </View>
  );
}
