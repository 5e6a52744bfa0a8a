import { parseCalendar } from '@/domain/calendar/parse-calendar';

/** Sunday at noon in Toronto, the device zone of the tests. */
export const NOW = new Date('2027-01-10T17:00:00Z');

export function buildComponent(name: string, ...lines: string[]) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function buildCalendar(...lines: string[]) {
  return `${buildComponent('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`;
}

/** The UID is `playgroup` unless `lines` has one. */
export function buildEvent(...lines: string[]) {
  const uidLines = lines.some((line) => line.startsWith('UID:')) ? [] : ['UID:playgroup'];
  return buildComponent('VEVENT', ...lines, ...uidLines);
}

export function parseComponents(...lines: string[]) {
  return parseCalendar(buildCalendar(...lines), NOW);
}

export async function parseEvents(...lines: string[]) {
  return (await parseComponents(...lines)).events;
}

/** Returns each `startsAt`, without the seconds when they are zero: `2027-02-01T15:00Z`. */
export async function parseStarts(...lines: string[]) {
  return (await parseEvents(...lines)).map((event) => event.startsAt.replace(':00.000Z', 'Z'));
}
