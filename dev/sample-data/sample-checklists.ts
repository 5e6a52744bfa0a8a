import { addDays } from 'date-fns/addDays';

import type { Checklist } from '@/domain/checklist';
import { toLocalDate } from '@/domain/local-date';
import type { Database } from '@/services/db/database';
import { createChecklistRepository } from '@/services/db/repositories/checklist.repository';

/** `dueDay` is the number of days from today. */
type SampleItem = { text: string; done?: boolean; dueDay?: number; note?: string };
type SampleChecklist = Pick<Checklist, 'name' | 'stage' | 'templateId'> & { items: SampleItem[] };

/** Oldest first. */
const SAMPLE_CHECKLISTS: SampleChecklist[] = [
  {
    name: 'Before Sam leaves',
    stage: 'pre',
    templateId: 'pre-deployment',
    items: [
      { text: 'Update wills', done: true },
      { text: 'Sign a power of attorney', done: true, note: 'The original is in the blue binder' },
      { text: 'Check passport expiry dates', done: true },
      { text: 'Update the Family Care Plan', done: true },
      { text: 'Record bedtime stories', done: true },
    ],
  },
  {
    name: 'Weekend at Grandma’s',
    stage: null,
    templateId: null,
    items: [
      { text: 'Book the kennel', dueDay: 9 },
      { text: 'Ask Priya to collect the mail' },
      { text: 'Pack the health cards' },
    ],
  },
  {
    name: 'Sam’s birthday parcel',
    stage: 'mid',
    templateId: 'sending-a-parcel',
    items: [
      { text: 'Buy coffee and maple cookies', done: true },
      { text: 'Print the school photos', done: true },
      { text: 'Have the kids sign the card', dueDay: 1 },
      { text: 'Fill in the customs form', note: 'List every item and its value' },
      { text: 'Drop off the box', dueDay: 4 },
    ],
  },
  {
    name: 'Around the house',
    stage: 'pre',
    templateId: 'home-and-car',
    items: [
      { text: 'Test the smoke alarms', done: true },
      { text: 'Renew the car insurance', dueDay: -2 },
      { text: 'Find the water shut-off', done: true },
      { text: 'Book the furnace service', dueDay: 0, note: 'Ask for a morning visit' },
      { text: 'Pay the property tax', dueDay: 12 },
      { text: 'Leave a spare key next door', done: true },
      { text: 'Restock the emergency kit' },
      { text: 'Fix the back gate' },
    ],
  },
];

export async function insertSampleChecklists(database: Database, now: Date): Promise<void> {
  const repository = createChecklistRepository(database);
  const [row] = await database.getRows<{ next_position: number | null }>(
    'SELECT MAX(position) + 1 AS next_position FROM checklists',
  );

  for (const [index, { items, ...fields }] of SAMPLE_CHECKLISTS.entries()) {
    await repository.saveChecklist({
      ...fields,
      id: crypto.randomUUID(),
      position: (row?.next_position ?? 0) + index,
      createdAt: now,
      updatedAt: now,
      items: items.map(({ text, done = false, dueDay, note = null }, position) => ({
        id: crypto.randomUUID(),
        text,
        done,
        dueDate: dueDay === undefined ? null : toLocalDate(addDays(now, dueDay)),
        note,
        position,
      })),
    });
  }
}
