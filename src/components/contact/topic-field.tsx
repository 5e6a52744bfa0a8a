import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnnouncedBanner } from '@/components/ui/announced-banner';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CONTACT_TOPICS, type ContactDraft } from '@/domain/contact-form';

export function TopicField({ control }: { control: Control<ContactDraft> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'topic' });

  return (
    <Field label={t('contact.fields.topic')}>
      <SegmentedControl
        label={t('contact.fields.topic')}
        options={CONTACT_TOPICS.map((value) => ({ value, label: t(`contact.topics.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'help' && (
        <AnnouncedBanner
          icon={TriangleAlert}
          message={t('contact.emergencyNotice')}
          action={{ label: t('help.title'), onPress: () => router.navigate('/help') }}
        />
      )}
    </Field>
  );
}
