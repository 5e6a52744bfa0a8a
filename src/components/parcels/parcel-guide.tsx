import { router } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { ScrollBody } from '@/components/layout/scroll-body';
import { BodyText } from '@/components/ui/body-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeading } from '@/components/ui/section';
import { useAppStore } from '@/hooks/use-application';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { mergeClassNames } from '@/lib/class-names';

import { DeadlineCard } from './deadline-card';

/** The feed's guidance, scrolled to the section `targetSectionId` when the feed has it. */
export function ParcelGuide({ targetSectionId }: { targetSectionId?: string }): ReactElement {
  const { t } = useTranslation();
  const sections = useAppStore('content', (state) => state.content.parcelSections);
  const refreshControl = useRefreshControl(useAppStore('content', (state) => state.refreshContent));
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  const hasScrolledRef = useRef(false);
  const sortedSections = [...sections].sort((first, second) => first.order - second.order);

  function scrollToTarget({ nativeEvent }: LayoutChangeEvent): void {
    // A later layout pass must not override the user's scroll position.
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollBody ref={scrollRef} refreshControl={refreshControl}>
      <SavedContentBanner />
      <DeadlineCard />
      {sortedSections.map(({ id, heading, body }) => (
        <Card
          key={id}
          className={mergeClassNames('pt-3', id === targetSectionId && 'border-primary')}
          onLayout={id === targetSectionId ? scrollToTarget : undefined}
        >
          <SectionHeading title={heading} />
          <BodyText body={body} />
        </Card>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon={PackageSearch}
          title={t('parcels.emptyGuide.title')}
          message={t('parcels.emptyGuide.message')}
        >
          <Button
            label={t('parcels.emptyGuide.action')}
            variant="secondary"
            onPress={() => router.navigate('/contact')}
          />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
