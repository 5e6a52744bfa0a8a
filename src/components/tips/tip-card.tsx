import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tip } from '@/domain/content/item-schemas';
import { useAppStore } from '@/hooks/use-application';
import { navigateToRecord } from '@/lib/navigation';

export function TipCard({ tip }: { tip: Tip }): ReactElement {
  const { t } = useTranslation();
  const isUnread = useAppStore('tips', (state) => !state.readTipIds.has(tip.id));
  const isBookmarked = useAppStore('tips', (state) => state.bookmarkedTipIds.has(tip.id));
  const labelParts = [
    tip.title,
    isUnread && t('tips.unread'),
    isBookmarked && t('tips.bookmarked'),
    tip.summary,
  ];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={tip.title}
      subtitle={tip.summary}
      className="items-start rounded-lg border border-border bg-card px-4 py-3.5"
      trailing={
        <View className="h-5.5 flex-row items-center gap-2">
          {isBookmarked && <Icon icon={Bookmark} color="primary" size={18} isFilled />}
          {isUnread && <View className="size-2.5 rounded-full bg-accent" />}
        </View>
      }
      onPress={() => navigateToRecord('/tips/[id]', tip.id)}
    />
  );
}
