import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useApplication, useAppStore } from '@/hooks/use-application';
import { useFormatters } from '@/hooks/use-formatters';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useThemeColor } from '@/hooks/use-theme-color';
import { runInBackground } from '@/lib/logger';

export function ContentSection(): ReactElement {
  const { t } = useTranslation();
  const { adapters, stores } = useApplication();
  const { formatDate } = useFormatters();
  const spinnerColor = useThemeColor('primary');
  const fetchedAt = useAppStore('content', (state) => state.fetchedAt);

  const { isPending, startAction } = usePendingAction(async () => {
    const result = await stores.content.getState().refreshContent();
    stores.toasts.getState().showToast(t(`settings.content.results.${result}`));
    runInBackground('refreshEvents', stores.events.getState().refreshEvents());
  });

  function describeLastCheck(): string {
    if (!adapters.feedUrl) return t('settings.content.results.noFeed');
    if (!fetchedAt) return t('settings.content.neverChecked');
    return t('settings.content.lastCheck', {
      date: formatDate(fetchedAt, 'shortMonthDay'),
      time: formatDate(fetchedAt, 'time'),
    });
  }

  return (
    <Section title={t('settings.content.title')}>
      <RowGroup>
        <ListRow
          title={t('settings.content.refresh')}
          subtitle={describeLastCheck()}
          leading={<IconTile icon={RefreshCw} />}
          trailing={isPending ? <ActivityIndicator aria-hidden color={spinnerColor} /> : null}
          aria-busy={isPending}
          onPress={startAction}
        />
      </RowGroup>
    </Section>
  );
}
