import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { ChecklistTemplate } from '@/domain/content/item-schemas';
import { useAppStore } from '@/hooks/use-application';
import { useFormCompletion } from '@/hooks/use-form-completion';

import { openCreatedChecklist } from './checklist-navigation';

export function TemplatePreviewScreen({ template }: { template: ChecklistTemplate }): ReactElement {
  const { t } = useTranslation();
  const createChecklist = useAppStore('checklists', (state) => state.createChecklist);
  const { completeForm } = useFormCompletion();

  function copyTemplate(): void {
    void completeForm(() => createChecklist(template.name, template), openCreatedChecklist);
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label={t('checklists.templates.use')} onPress={copyTemplate} />}
    >
      <ScrollBody tabIndex={0}>
        <View className="flex-row flex-wrap gap-2">
          <Badge label={t(`common.stages.${template.stage}`)} />
          <Badge
            label={t('checklists.itemCount', { count: template.items.length })}
            tone="accent"
          />
        </View>
        <View className="gap-1">
          <Text role="heading" variant="screenTitle">
            {template.name}
          </Text>
          <Text className="text-muted-foreground">{t('checklists.templates.hint')}</Text>
        </View>
        <RowGroup>
          {template.items.map((text, index) => (
            <View key={index} className="flex-row items-center gap-3 px-4 py-3">
              <View className="size-1.5 rounded-full bg-primary" />
              <Text className="flex-1 font-medium leading-snug">{text}</Text>
            </View>
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
