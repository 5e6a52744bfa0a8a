import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedContentBanner } from '@/components/layout/saved-content-banner';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { STAGES } from '@/domain/deployment-stage';
import { useCurrentStage } from '@/hooks/use-deployment';

import { TemplateSection } from './template-section';

export function NewChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const currentStage = useCurrentStage();

  return (
    <Screen header={<StackHeader title={t('checklists.newChecklist')} />}>
      <ScrollBody>
        <SavedContentBanner />
        <RowGroup>
          <ListRow
            title={t('checklists.blank.title')}
            subtitle={t('checklists.blank.subtitle')}
            leading={<IconTile icon={SquarePen} tone="accent" />}
            onPress={() => router.navigate('/checklists/blank')}
          />
        </RowGroup>
        <TemplateSection title={t('checklists.templates.suggested')} stage={currentStage} />
        {STAGES.filter((stage) => stage !== currentStage).map((stage) => (
          <TemplateSection key={stage} title={t(`common.stages.${stage}`)} stage={stage} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
