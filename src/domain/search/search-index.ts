import type { CalendarEvent } from '../calendar/calendar-event';
import type { Checklist } from '../checklist';
import type { ContentFeed } from '../content/content-feed';
import type { Office, ParcelSection, Resource, Tip } from '../content/item-schemas';
import { normalizePostalCode } from '../postal-code';
import { foldText } from './search-text';

export type SearchTarget =
  | { group: 'checklistItems'; checklist: Checklist }
  | { group: 'tips'; tip: Tip }
  | { group: 'resources'; resource: Resource }
  | { group: 'parcelSections'; section: ParcelSection }
  | { group: 'offices'; office: Office }
  | { group: 'events'; event: CalendarEvent };

export type SearchEntry = {
  key: string;
  title: string;
  target: SearchTarget;
  foldedTitle: string;
  foldedText: string;
};

/** By two-letter code. */
type ProvinceNames = Record<string, string>;

type SearchSources = {
  content: ContentFeed;
  checklists: readonly Checklist[];
  upcomingEvents: readonly CalendarEvent[];
  provinceNames: ProvinceNames;
};

function createEntry(
  target: SearchTarget,
  id: string,
  title: string,
  details: (string | null | undefined)[],
): SearchEntry {
  return {
    key: `${target.group}:${id}`,
    title,
    target,
    foldedTitle: foldText(title),
    foldedText: foldText([title, ...details].join(' ')),
  };
}

function createOfficeEntry(office: Office, provinceNames: ProvinceNames): SearchEntry {
  const { id, name, address, city, province = '', postalCode = '', services } = office;
  const details = [
    address,
    city,
    province,
    provinceNames[province],
    postalCode,
    normalizePostalCode(postalCode),
    ...services,
  ];
  return createEntry({ group: 'offices', office }, id, name, details);
}

/** A repeating event is one result: its next occurrence. */
function selectNextOccurrences(events: readonly CalendarEvent[]): CalendarEvent[] {
  const eventsBySeries = new Map<string, CalendarEvent>();
  for (const event of events) {
    const seriesKey = `${event.uid}\n${event.title}`;
    if (!eventsBySeries.has(seriesKey)) eventsBySeries.set(seriesKey, event);
  }
  return [...eventsBySeries.values()];
}

export function buildSearchIndex({
  content,
  checklists,
  upcomingEvents,
  provinceNames,
}: SearchSources): SearchEntry[] {
  return [
    ...checklists.flatMap((checklist) =>
      checklist.items.map(({ id, text, note }) =>
        createEntry({ group: 'checklistItems', checklist }, id, text, [note]),
      ),
    ),
    ...content.tips.map((tip) =>
      createEntry({ group: 'tips', tip }, tip.id, tip.title, [tip.summary, tip.body]),
    ),
    ...content.resources.map((resource) =>
      createEntry({ group: 'resources', resource }, resource.id, resource.title, [
        resource.category,
      ]),
    ),
    ...content.parcelSections.map((section) =>
      createEntry({ group: 'parcelSections', section }, section.id, section.heading, [
        section.body,
      ]),
    ),
    ...content.offices.map((office) => createOfficeEntry(office, provinceNames)),
    ...selectNextOccurrences(upcomingEvents).map((event) =>
      createEntry({ group: 'events', event }, event.id, event.title, [event.location]),
    ),
  ];
}
