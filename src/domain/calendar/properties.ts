import ICAL from 'ical.js';

export interface Property {
  parameters: Partial<Record<string, string>>;
  /** The lowercase VALUE parameter, or `unknown`. */
  valueType: string;
  value: string;
}

/** A component's properties by uppercase name. A property with an empty value is absent. */
export interface Properties {
  getAll: (name: string) => Property[];
  getValue: (name: string) => string | null;
}

type JCalProperty = [name: string, Property['parameters'], valueType: string, value: string];

// The default design set of ical.js rejects spaces in BYDAY and corrupts a date that lacks
// VALUE=DATE. This one only unescapes text.
const TEXT_TYPE: unknown = ICAL.design.icalendar.value.text;
const TEXT_DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: { text: TEXT_TYPE, unknown: TEXT_TYPE },
  param: {},
  property: {},
};

// Outlook can omit the quotes around a TZID that contains a colon: "(UTC-05:00) Eastern Time".
const UNQUOTED_TZID_PATTERN = /;TZID=(\([^"]*):(?=\d{8})/;

/** Indexes the lines of `text` and parses them on access, so an unused line cannot cause an error. */
export function indexProperties(text: string): Properties {
  const linesByName = new Map<string, string[]>();
  for (const line of text.replaceAll('\r', '\n').split('\n')) {
    const nameLength = line.search(/[;:]/);
    if (nameLength < 1) continue;
    const name = line.slice(0, nameLength).toUpperCase();
    const lines = linesByName.get(name) ?? [];
    lines.push(line);
    linesByName.set(name, lines);
  }

  function getAll(name: string): Property[] {
    const lines = linesByName.get(name) ?? [];
    return lines.map(parseContentLine).filter((property) => property.value !== '');
  }

  return { getAll, getValue: (name) => getAll(name)[0]?.value ?? null };
}

function parseContentLine(line: string): Property {
  const [, parameters, valueType, value]: JCalProperty = ICAL.parse.property(
    line.replace(UNQUOTED_TZID_PATTERN, ';TZID="$1":'),
    TEXT_DESIGN_SET,
  );
  return { parameters, valueType, value: value.trim() };
}

/** Returns one property per item of a comma-separated list such as EXDATE. */
export function splitValueList(property: Property): Property[] {
  const values = property.value.split(',').map((value) => value.trim());
  return values.filter((value) => value !== '').map((value) => ({ ...property, value }));
}
