import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { selectStageItems } from '@/domain/content/stage-items';
import type { Stage } from '@/domain/deployment-stage';
import { useAppStore } from '@/hooks/use-application';
import { useRole } from '@/hooks/use-deployment';
import { navigateToRecord } from '@/lib/navigation';

import { getChecklistIcon } from './checklist-icons';

type TemplateSectionProps = { title: string; stage: Stage; excludedIds?: readonly string[] };

/** The templates of `stage`. Each row opens a preview. */
export function TemplateSection({
  title,
  stage,
  excludedIds = [],
}: TemplateSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const allTemplates = useAppStore('content', (state) => state.content.templates);
  const templates = selectStageItems(allTemplates, stage, useRole()).filter(
    ({ id }) => !excludedIds.includes(id),
  );
  if (templates.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {templates.map(({ id, name, items }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('checklists.itemCount', { count: items.length })}
            leading={<IconTile icon={getChecklistIcon(id, stage)} />}
            trailing={<Icon icon={CirclePlus} color="primary" size={24} />}
            onPress={() => navigateToRecord('/checklists/templates/[id]', id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
