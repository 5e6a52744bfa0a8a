import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ListBody } from '@/components/layout/list-body';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroupItem } from '@/components/ui/row-group';
import { useAppStore } from '@/hooks/use-application';
import { useCurrentStage } from '@/hooks/use-deployment';

import { ChecklistRow } from './checklist-row';
import { TemplateSection } from './template-section';

function openNewChecklistScreen(): void {
  router.navigate('/checklists/new');
}

/** The templates of the current stage that no checklist has copied. */
function SuggestedTemplates(): ReactElement {
  const { t } = useTranslation();
  const stage = useCurrentStage();
  const copiedTemplateIds = useAppStore(
    'checklists',
    useShallow((state) => state.checklists.flatMap(({ templateId }) => templateId ?? [])),
  );

  return (
    <View className="pt-3">
      <TemplateSection
        title={t('checklists.templates.suggested')}
        stage={stage}
        excludedIds={copiedTemplateIds}
      />
    </View>
  );
}

export function ChecklistsScreen(): ReactElement {
  const { t } = useTranslation();
  const checklists = useAppStore('checklists', (state) => state.checklists);

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.checklists')}>
          <IconButton
            icon={Plus}
            label={t('checklists.newChecklist')}
            onPress={openNewChecklistScreen}
          />
        </TabHeader>
      }
    >
      <ListBody
        data={checklists}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === checklists.length - 1}>
            <ChecklistRow checklist={item} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t('checklists.empty.title')}
            message={t('checklists.empty.message')}
          >
            <Button label={t('checklists.newChecklist')} onPress={openNewChecklistScreen} />
          </EmptyState>
        }
        ListFooterComponent={SuggestedTemplates}
      />
    </Screen>
  );
}
