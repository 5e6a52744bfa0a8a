import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { resolveClockMode } from '@/domain/clock-modes';
import { readClock } from '@/domain/countdown';
import { CLOCK_MODES } from '@/domain/deployment';
import type { DeploymentFormValues } from '@/domain/deployment-form';
import { useAppStore } from '@/hooks/use-application';
import { useClockTick } from '@/hooks/use-clock-tick';

import { useReadingText } from './use-reading-text';

const REQUIREMENT_KEYS = {
  days: 'clock.needs.returnDate',
  dhm: 'clock.needs.returnDate',
  weeksDays: 'clock.needs.returnDate',
  percent: 'clock.needs.bothDates',
  sinceStart: 'clock.needs.startDate',
} as const;

export function ClockModeField({
  control,
}: {
  control: Control<DeploymentFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const formatReading = useReadingText();
  const now = useAppStore('environment', (state) => state.now);
  const { field } = useController({ control, name: 'clockMode' });
  const [startAt, returnAt] = useWatch({ control, name: ['startAt', 'returnAt'] });
  const areDatesInvalid = Boolean(useFormState({ control, name: 'returnAt' }).errors.returnAt);
  const selectedMode = resolveClockMode({ startAt, returnAt }, field.value);
  useClockTick(millisecondsInMinute);

  return (
    <Field label={t('clock.fields.mode')}>
      <RowGroup role="radiogroup" aria-label={t('clock.fields.mode')}>
        {CLOCK_MODES.map((mode) => {
          const reading = readClock({ startAt, returnAt }, mode, now);
          const detail = reading ? formatReading(reading).summary : t(REQUIREMENT_KEYS[mode]);
          return (
            <RadioRow
              key={mode}
              label={t(`clock.modes.${mode}`)}
              detail={areDatesInvalid ? undefined : detail}
              isSelected={mode === selectedMode}
              isDisabled={!reading}
              onSelect={() => field.onChange(mode)}
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}
