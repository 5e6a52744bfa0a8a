import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';

const TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '75%'] as const;

export function EventsSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy role="progressbar" aria-label={t('events.loading')}>
      <View className="mt-2 mb-3 h-4 w-24 rounded-full bg-border" />
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-3 px-3.5 py-2.5">
            <View className="size-12 rounded-md bg-primary-container" />
            <View className="flex-1 gap-2.5">
              <View className="h-3.5 rounded-full bg-border" style={{ width }} />
              <View className="h-2.5 w-2/5 rounded-full bg-border" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
