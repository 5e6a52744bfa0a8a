import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkSection } from '@/components/layout/link-section';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Badge } from '@/components/ui/badge';
import { BodyText } from '@/components/ui/body-text';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Tip } from '@/domain/content/item-schemas';
import { encodeRouteParameter } from '@/domain/route-parameter';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useStageTips } from '@/hooks/use-stage-tips';
import { useWrite } from '@/hooks/use-write';

function BookmarkButton({ tipId }: { tipId: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const awaitWrite = useWrite();
  const isBookmarked = useAppStore('tips', (state) => state.bookmarkedTipIds.has(tipId));
  const setBookmarked = useAppStore('tips', (state) => state.setBookmarked);

  return (
    <IconButton
      icon={Bookmark}
      label={t(isBookmarked ? 'tips.removeBookmark' : 'tips.addBookmark')}
      color={isBookmarked ? 'primary' : 'foreground'}
      isFilled={isBookmarked}
      onPress={() => {
        system.playHaptic();
        void awaitWrite(setBookmarked(tipId, !isBookmarked));
      }}
    />
  );
}

export function TipDetailScreen({ tip }: { tip: Tip }): ReactElement {
  const { t } = useTranslation();
  const awaitWrite = useWrite();
  const markTipRead = useAppStore('tips', (state) => state.markTipRead);
  const nextTip = useStageTips(tip.stage).unreadTips.find(({ id }) => id !== tip.id);

  useEffect(() => {
    void awaitWrite(markTipRead(tip.id));
  }, [awaitWrite, markTipRead, tip.id]);

  return (
    <Screen
      header={
        <StackHeader>
          <BookmarkButton tipId={tip.id} />
        </StackHeader>
      }
    >
      <ScrollBody tabIndex={0}>
        <View className="flex-row flex-wrap gap-2">
          <Badge label={t(`common.stages.${tip.stage}`)} />
          {tip.targetRole && <Badge label={t(`tips.audience.${tip.targetRole}`)} tone="accent" />}
        </View>
        <View className="gap-1 border-b border-border pb-4">
          <Text role="heading" variant="screenTitle">
            {tip.title}
          </Text>
          <Text variant="reading" className="text-muted-foreground">
            {tip.summary}
          </Text>
        </View>
        <View className="pt-1 pb-3">
          <BodyText body={tip.body} variant="reading" />
        </View>
        <LinkSection title={t('tips.links')} links={tip.links} />
        {nextTip && (
          <Section title={t('tips.readNext')}>
            <RowGroup>
              <ListRow
                title={nextTip.title}
                subtitle={nextTip.summary}
                leading={<IconTile icon={Lightbulb} tone="accent" />}
                onPress={() => router.setParams({ id: encodeRouteParameter(nextTip.id) })}
              />
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
