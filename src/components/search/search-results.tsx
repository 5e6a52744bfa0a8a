import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListBody } from '@/components/layout/list-body';
import { Button } from '@/components/ui/button';
import { RowGroupItem } from '@/components/ui/row-group';
import { SectionHeading } from '@/components/ui/section';
import type { SearchGroup } from '@/domain/search/search-entries';
import type { SearchEntry } from '@/domain/search/search-index';

import { SearchResultRow } from './search-result-row';

const COLLAPSED_ENTRY_COUNT = 4;

type SearchGroups = ReadonlyMap<SearchGroup, SearchEntry[]>;

type ListItem = { key: string } & (
  | { kind: 'heading'; group: SearchGroup }
  | { kind: 'entry'; entry: SearchEntry; isFirst: boolean; isLast: boolean }
  | { kind: 'expander'; group: SearchGroup; entryCount: number }
);

function buildListItems(groups: SearchGroups, expandedGroups: readonly SearchGroup[]): ListItem[] {
  const items: ListItem[] = [];
  for (const [group, entries] of groups) {
    const isCollapsed =
      entries.length > COLLAPSED_ENTRY_COUNT + 1 && !expandedGroups.includes(group);
    const visibleEntries = isCollapsed ? entries.slice(0, COLLAPSED_ENTRY_COUNT) : entries;
    items.push({ kind: 'heading', key: group, group });
    for (const [index, entry] of visibleEntries.entries()) {
      items.push({
        kind: 'entry',
        key: entry.key,
        entry,
        isFirst: index === 0,
        isLast: index === entries.length - 1,
      });
    }
    if (isCollapsed)
      items.push({ kind: 'expander', key: `${group}-expander`, group, entryCount: entries.length });
  }
  return items;
}

export function SearchResults({ groups }: { groups: SearchGroups }): ReactElement {
  const { t } = useTranslation();
  const [expandedGroups, setExpandedGroups] = useState<SearchGroup[]>([]);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <View className={index === 0 ? undefined : 'pt-3'}>
            <SectionHeading title={t(`search.groups.${item.group}`)} />
          </View>
        );
      case 'entry':
        return (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <SearchResultRow entry={item.entry} />
          </RowGroupItem>
        );
      case 'expander':
        return (
          <RowGroupItem isFirst={false} isLast>
            <Button
              variant="ghost"
              label={t('search.showAll', { entryCount: item.entryCount })}
              onPress={() => setExpandedGroups([...expandedGroups, item.group])}
            />
          </RowGroupItem>
        );
    }
  }

  return (
    <ListBody
      data={buildListItems(groups, expandedGroups)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
    />
  );
}
