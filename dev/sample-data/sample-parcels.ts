import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '@/domain/local-date';
import type { ParcelFields } from '@/domain/parcel';
import type { Database } from '@/services/db/database';
import { createParcelRepository } from '@/services/db/repositories/parcel.repository';

type SampleParcel = Omit<ParcelFields, 'sentOn'> & { ageInDays: number };

const SAMPLE_PARCELS: SampleParcel[] = [
  { contents: 'Paperbacks', ageInDays: 87, weightKg: 1.8, trackingNumber: null, status: 'lost' },
  {
    contents: 'Birthday cards',
    ageInDays: 72,
    weightKg: 0.4,
    trackingNumber: null,
    status: 'received',
  },
  {
    contents: 'Holiday box',
    ageInDays: 57,
    weightKg: 6.2,
    trackingNumber: '0000 4417 2093 5568',
    status: 'received',
  },
  {
    contents: 'Maple cookies',
    ageInDays: 33,
    weightKg: null,
    trackingNumber: null,
    status: 'received',
  },
  {
    contents: 'Coffee, socks and drawings',
    ageInDays: 9,
    weightKg: 2.5,
    trackingNumber: '0000 7302 1184 9921',
    status: 'sent',
  },
];

export async function insertSampleParcels(database: Database, now: Date): Promise<void> {
  const repository = createParcelRepository(database);
  for (const [position, { ageInDays, ...fields }] of SAMPLE_PARCELS.entries()) {
    const sentOn = toLocalDate(subDays(now, ageInDays));
    await repository.saveParcel({ ...fields, id: crypto.randomUUID(), position, sentOn });
  }
}
