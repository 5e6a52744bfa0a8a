import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListBody } from '@/components/layout/list-body';
import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroupItem } from '@/components/ui/row-group';
import { SectionHeading } from '@/components/ui/section';
import type { PdfSource } from '@/domain/resources/pdf';
import {
  groupResources,
  type ResourceEntry,
  type ResourceGroup,
} from '@/domain/resources/resource-groups';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { LinkRow } from './link-row';
import { OfflineSummary } from './offline-summary';
import { PdfRow } from './pdf-row';
import { useDownloadRemoval } from './use-download-removal';
import { useOpenWhenSaved } from './use-open-when-saved';
import { usePdfDownload } from './use-pdf-download';

type ListItem = { group: ResourceGroup; entry: ResourceEntry };

export function ResourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { feedUrl } = useAdapters();
  const resources = useAppStore('content', (state) => state.content.resources);
  const savedPdfs = useAppStore('downloads', (state) => state.savedPdfs);
  const refreshControl = useRefreshControl(useAppStore('content', (state) => state.refreshContent));
  const { startDownloads, confirmationSheet } = usePdfDownload();
  const { requestRemoval, removalSheet } = useDownloadRemoval();
  const setIdToOpen = useOpenWhenSaved();

  const items = groupResources(resources, savedPdfs, feedUrl).flatMap((group) =>
    group.entries.map((entry) => ({ group, entry })),
  );
  const pdfSources = items.flatMap(({ entry }) =>
    entry.type === 'download' ? entry.resource : [],
  );

  function downloadAndOpen(source: PdfSource): void {
    setIdToOpen(source.id);
    startDownloads([source]);
  }

  function saveAllPdfs(sources: readonly PdfSource[]): void {
    setIdToOpen(null);
    startDownloads(sources);
  }

  function renderItem({ item: { group, entry } }: { item: ListItem }): ReactElement {
    const isFirst = entry === group.entries[0];
    return (
      <View className={isFirst ? 'pt-3' : undefined}>
        {isFirst && <SectionHeading title={group.category ?? t('resources.otherSaved')} />}
        <RowGroupItem isFirst={isFirst} isLast={entry === group.entries.at(-1)}>
          {entry.type === 'link' ? (
            <LinkRow resource={entry.resource} />
          ) : (
            <PdfRow
              source={entry.resource}
              onDownload={() => downloadAndOpen(entry.resource)}
              onUpdate={() => startDownloads([entry.resource])}
              onRemove={() => requestRemoval(entry.resource, group.category !== null)}
            />
          )}
        </RowGroupItem>
      </View>
    );
  }

  return (
    <Screen header={<StackHeader title={t('resources.title')} />}>
      <ListBody
        data={items}
        keyExtractor={({ entry }) => `${entry.type}:${entry.resource.id}`}
        getItemType={({ entry }) => entry.type}
        renderItem={renderItem}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-3">
            <SavedContentBanner />
            {pdfSources.length > 0 && (
              <OfflineSummary sources={pdfSources} onSaveAll={saveAllPdfs} />
            )}
            {items.length === 0 && (
              <EmptyState
                icon={BookOpen}
                title={t('resources.empty.title')}
                message={t('resources.empty.message')}
              >
                <Button
                  label={t('resources.empty.action')}
                  onPress={() => router.dismissTo('/tips')}
                />
              </EmptyState>
            )}
          </View>
        }
      />
      {confirmationSheet}
      {removalSheet}
    </Screen>
  );
}
