import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import {
  type AppearancePreference,
  type LanguagePreference,
  LANGUAGES,
} from '@/domain/preferences';

import { ContentSection } from './content-section';
import { DataSection } from './data-section';
import { ReminderSection } from './reminder-section';
import { usePreference } from './use-preference';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];
const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        <ReminderSection />
        <Section title={t('settings.language.title')}>
          <SegmentedControl
            label={t('settings.language.title')}
            options={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.language.options.${value}`),
            }))}
            value={language}
            onChange={setLanguage}
          />
        </Section>
        <Section title={t('settings.appearance.title')}>
          <SegmentedControl
            label={t('settings.appearance.title')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearance.options.${value}`),
            }))}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <ContentSection />
        <DataSection />
      </ScrollBody>
    </Screen>
  );
}
