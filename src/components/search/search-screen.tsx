import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyboardSpacer } from '@/components/layout/keyboard-spacer';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { searchEntries } from '@/domain/search/search-entries';
import { buildSearchIndex, type SearchEntry } from '@/domain/search/search-index';
import { useAppStore } from '@/hooks/use-application';
import { useUpcomingEvents } from '@/hooks/use-upcoming-events';

import { SearchResults } from './search-results';

function useSearchIndex(): SearchEntry[] {
  const content = useAppStore('content', (state) => state.content);
  const checklists = useAppStore('checklists', (state) => state.checklists);
  const upcomingEvents = useUpcomingEvents();
  const { t } = useTranslation();

  return useMemo(() => {
    const provinceNames = t('offices.provinces', { returnObjects: true });
    return buildSearchIndex({ content, checklists, upcomingEvents, provinceNames });
  }, [content, checklists, upcomingEvents, t]);
}

function SearchEmptyState({ hasQuery }: { hasQuery: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!hasQuery)
    return (
      <EmptyState
        icon={Search}
        title={t('search.prompt.title')}
        message={t('search.prompt.message')}
      />
    );
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults.title')}
      message={t('search.noResults.message')}
    >
      <Button
        variant="secondary"
        label={t('search.noResults.action')}
        onPress={() => router.navigate('/contact')}
      />
    </EmptyState>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const groups = searchEntries(useSearchIndex(), query);

  return (
    <Screen
      header={
        <StackHeader>
          <View className="flex-1 py-2 pr-2">
            <TextInput
              autoFocus
              autoCorrect={false}
              autoCapitalize="none"
              returnKeyType="search"
              label={t('search.placeholder')}
              placeholder={t('search.placeholder')}
              icon={Search}
              value={query}
              onChangeText={setQuery}
              trailing={
                query !== '' && (
                  <IconButton
                    icon={X}
                    iconSize={18}
                    color="muted-foreground"
                    label={t('search.clear')}
                    onPress={() => setQuery('')}
                  />
                )
              }
            />
          </View>
        </StackHeader>
      }
    >
      {groups.size > 0 ? (
        <>
          <SearchResults groups={groups} />
          <KeyboardSpacer />
        </>
      ) : (
        <ScrollBody>
          <SearchEmptyState hasQuery={query.trim() !== ''} />
        </ScrollBody>
      )}
    </Screen>
  );
}
