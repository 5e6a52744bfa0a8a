import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/hooks/use-application';

import { Icon } from './icon';
import { Text } from './text';

/** Shows and announces the translation of `errorKey`, a message of a form schema. */
export function FieldError({ errorKey }: { errorKey: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const message = t(errorKey, { defaultValue: t('common.invalidValue') });

  useEffect(() => system.announceMessage(message), [system, message]);

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="destructive" size={16} />
      <Text variant="secondary" className="flex-1 text-destructive">
        {message}
      </Text>
    </View>
  );
}

type FieldProps = { label: string; hint?: string; errorKey?: string; children: ReactNode };

/** A form control with its label above, and its error and hint below. */
export function Field({ label, hint, errorKey, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {errorKey ? <FieldError errorKey={errorKey} /> : null}
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
