import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Parcel, ParcelFields } from '@/domain/parcel';
import { createParcelFormSchema, type ParcelFormValues } from '@/domain/parcel-form';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';

/** Returns the form that edits `parcel`, or that creates an entry when it is undefined. */
export function useParcelForm(
  parcel: Parcel | undefined,
): UseFormReturn<ParcelFormValues, unknown, ParcelFields> {
  const { formatNumber } = useFormatters();
  const today = useToday();
  // A stored date stays valid when a change of time zone moves `today` before it.
  const maxSentOn = parcel && parcel.sentOn > today ? parcel.sentOn : today;

  return useForm({
    resolver: zodResolver(createParcelFormSchema(maxSentOn)),
    defaultValues: {
      contents: parcel?.contents ?? '',
      sentOn: parcel?.sentOn ?? today,
      weightKg: parcel?.weightKg ? formatNumber(parcel.weightKg, 'decimal') : '',
      trackingNumber: parcel?.trackingNumber ?? '',
      status: parcel?.status ?? 'sent',
    },
  });
}
