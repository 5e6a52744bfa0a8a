import { addDays, addMonths, addWeeks, format, nextDay } from 'date-fns';
import type { Day } from 'date-fns';
import ICAL from 'ical.js';

interface SampleEvent {
  uid: string;
  title: string;
  location?: string;
  description?: string;
  scheduleLines: string[];
}

const TZID = 'America/Toronto';
const SERIES_MONTH_COUNT = 4;
const WEEKDAYS = { MO: 1, TU: 2, WE: 3, TH: 4, FR: 5, SA: 6 } satisfies Record<string, Day>;
const ADDRESS = '12 Example Road, Sampleton';

/** Returns a fictional family centre's calendar for the four months after `now`. */
export function buildSampleCalendar(now: Date): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Porchlight//Sample calendar//EN',
    'X-WR-CALNAME:Sampleton Family Centre',
    `X-WR-TIMEZONE:${TZID}`,
    ...[...listSeries(now), ...listSingleEvents(now)].flatMap((event) => formatEvent(event, now)),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${ICAL.helpers.foldline(line)}\r\n`).join('');
}

function listSeries(now: Date): SampleEvent[] {
  const until = `UNTIL=${formatDate(addMonths(now, SERIES_MONTH_COUNT))}T235959Z`;
  const movedDate = getWeekday(now, 'TU', 1);
  const cancelledDate = getWeekday(now, 'TU', 3);
  const supperDate = nextDay(new Date(now.getFullYear(), now.getMonth() - 1, 14), WEEKDAYS.FR);
  const playgroup = {
    uid: 'playgroup',
    title: 'Coffee and playgroup',
    location: `Playroom, ${ADDRESS}`,
    description:
      'Drop in for coffee while the little ones play.\nFor ages < 5 and their caregivers.',
  };
  return [
    {
      ...playgroup,
      scheduleLines: [
        ...formatTimes(getWeekday(now, 'TU', -4), '0930', '1100'),
        `RRULE:FREQ=WEEKLY;BYDAY=TU;${until}`,
      ],
    },
    {
      ...playgroup,
      title: 'Coffee and playgroup (moved to Wednesday)',
      location: 'Sampleton Public Library',
      scheduleLines: [
        formatTime('RECURRENCE-ID', movedDate, '0930'),
        ...formatTimes(addDays(movedDate, 1), '1000', '1130'),
      ],
    },
    {
      ...playgroup,
      scheduleLines: [
        formatTime('RECURRENCE-ID', cancelledDate, '0930'),
        ...formatTimes(cancelledDate, '0930', '1100'),
        'STATUS:CANCELLED',
      ],
    },
    {
      uid: 'support-circle',
      title: 'Deployment support circle',
      location: 'Online',
      description:
        'An hour with other partners and parents, after bedtime. Cameras are optional.\n\nJoin at https://meet.example.org/support-circle',
      scheduleLines: [
        ...formatTimes(getWeekday(now, 'TH', -2), '2000', '2100'),
        `RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TH;${until}`,
      ],
    },
    {
      uid: 'family-supper',
      title: 'Family potluck supper',
      location: `Community kitchen, ${ADDRESS}`,
      description:
        'Bring a dish if you can, and come anyway if you can’t. The kitchen is nut-free.',
      scheduleLines: [
        ...formatTimes(supperDate, '1730', '1930'),
        `RRULE:FREQ=MONTHLY;BYDAY=3FR;${until}`,
      ],
    },
  ];
}

function listSingleEvents(now: Date): SampleEvent[] {
  const retreatDate = getWeekday(now, 'FR', 6);
  return [
    {
      uid: 'parcel-packing',
      title: 'Parcel packing afternoon',
      location: `Main hall, ${ADDRESS}`,
      description:
        '<p>Pack a parcel for someone who is away. <b>Boxes and tape are provided.</b></p>' +
        '<p>Please bring:</p><ul><li>The mailing address</li><li>Drawings, letters and photos</li>' +
        '<li>Snacks that won&rsquo;t melt</li></ul>' +
        '<p><a href="https://example.org/events/parcel-packing">Reserve a table</a></p>',
      scheduleLines: formatTimes(getWeekday(now, 'SA', 0), '1300', '1530'),
    },
    {
      uid: 'staff-training',
      title: 'Centre closed for staff training',
      scheduleLines: formatDays(getWeekday(now, 'MO', 2), 1),
    },
    {
      uid: 'reunion-workshop',
      title: 'Atelier : préparer le retour à la maison avec les enfants et les adolescents',
      location: `Salle 2, ${ADDRESS}`,
      description: 'Atelier en français. Service de garde gratuit sur place.',
      scheduleLines: formatTimes(getWeekday(now, 'WE', 4), '1830', '2000'),
    },
    {
      uid: 'family-retreat',
      title: 'Family weekend retreat',
      location: 'Example Lake Lodge',
      description: 'The bus leaves the centre on Friday and returns on Sunday. Meals are included.',
      scheduleLines: [
        formatTime('DTSTART', retreatDate, '1600'),
        formatTime('DTEND', addDays(retreatDate, 2), '1400'),
      ],
    },
    {
      uid: 'day-camp',
      title: 'Children’s day camp',
      location: `Gym, ${ADDRESS}`,
      description: 'Five days of crafts and games for ages 6 to 12.',
      scheduleLines: formatDays(getWeekday(now, 'MO', 9), 5),
    },
  ];
}

/** Returns the first `weekday` after `now`, shifted by `weekOffset` weeks. */
function getWeekday(now: Date, weekday: keyof typeof WEEKDAYS, weekOffset: number): Date {
  return addWeeks(nextDay(now, WEEKDAYS[weekday]), weekOffset);
}

function formatEvent(event: SampleEvent, now: Date): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${event.uid}@example.org`,
    `DTSTAMP:${formatDate(now)}T000000Z`,
    ...event.scheduleLines,
    ...formatText('SUMMARY', event.title),
    ...formatText('LOCATION', event.location),
    ...formatText('DESCRIPTION', event.description),
    'END:VEVENT',
  ];
}

function formatText(propertyName: string, text: string | undefined): string[] {
  return text ? [`${propertyName}:${text.replace(/[\\;,]/g, '\\$&').replaceAll('\n', '\\n')}`] : [];
}

function formatDate(date: Date): string {
  return format(date, 'yyyyMMdd');
}

function formatTime(propertyName: string, date: Date, time: string): string {
  return `${propertyName};TZID=${TZID}:${formatDate(date)}T${time}00`;
}

function formatTimes(date: Date, startTime: string, endTime: string): string[] {
  return [formatTime('DTSTART', date, startTime), formatTime('DTEND', date, endTime)];
}

function formatDays(startDate: Date, dayCount: number): string[] {
  return [
    `DTSTART;VALUE=DATE:${formatDate(startDate)}`,
    `DTEND;VALUE=DATE:${formatDate(addDays(startDate, dayCount))}`,
  ];
}
