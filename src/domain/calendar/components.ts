export interface CalendarComponent {
  /** `VEVENT`, `VTIMEZONE`, or `VCALENDAR` for the calendar's own properties. */
  name: string;
  /** The unfolded content lines, without alarms. */
  text: string;
  /** False when a BEGIN line has no matching END line. */
  isComplete: boolean;
}

const BOUNDARY_PATTERN = /^(BEGIN|END):(VCALENDAR|VEVENT|VTIMEZONE)\b/gim;
const HTML_PAGE_PATTERN = /^<(!doctype|html)/i;
const FOLD_PATTERN = /(?:\r{0,2}\n|\r)[ \t]/g;
const ALARM_PATTERN = /BEGIN:VALARM[^]*?END:VALARM/gi;

/**
 * Splits `icsText` without parsing it, so that a malformed component affects no other. Throws
 * when `icsText` is not a complete calendar. Text around the calendar is ignored, because
 * WordPress can print PHP notices before it and cache comments after it.
 */
export function* splitComponents(icsText: string): Generator<CalendarComponent> {
  const body = icsText.trimStart();
  if (HTML_PAGE_PATTERN.test(body)) throw new Error('icsText is an HTML page, not a calendar');
  if (!/^BEGIN:VCALENDAR/im.test(body)) throw new Error('icsText has no BEGIN:VCALENDAR line');

  let name: string | null = null;
  let startIndex = 0;
  for (const match of body.matchAll(BOUNDARY_PATTERN)) {
    const boundary = match[0].toUpperCase();
    if (name !== null) {
      const text = body.slice(startIndex, match.index).replace(FOLD_PATTERN, '');
      yield {
        name,
        // An alarm has its own UID, SUMMARY, DESCRIPTION and DURATION.
        text: text.replace(ALARM_PATTERN, ''),
        isComplete: name === 'VCALENDAR' || boundary === `END:${name}`,
      };
    }
    name = getComponentNameAfter(boundary);
    startIndex = match.index + boundary.length;
  }
  if (name !== null) throw new Error('icsText is truncated: it has no final END:VCALENDAR line');
}

function getComponentNameAfter(boundary: string): string | null {
  if (boundary.startsWith('BEGIN:')) return boundary.slice('BEGIN:'.length);
  return boundary === 'END:VCALENDAR' ? null : 'VCALENDAR';
}
