import { compileFiles, OFFICE_YAML, removeProjects, TIP_PATH, TIP_YAML } from './test-support';

afterEach(removeProjects);

test.each([
  ['a misspelled field', 'title:', 'titel:', 'titel: Unknown field. Use one of: order,'],
  ['a missing field', 'order: 1\n', '', 'order: The field is required.'],
  ['missing French', '  fr: Préparez-vous\n', '', 'title.fr: The French text is missing.'],
  ['empty French', 'Préparez-vous', '', 'title.fr: The French text is missing.'],
  ['an ambiguous date', '2027-01-10', '01/10/2027', 'publishedAt: Expected a date as YYYY-MM-DD'],
  ['an impossible date', '2027-01-10', '2027-02-30', 'publishedAt: Expected a date'],
  ['a timestamp', '2027-01-10', '2027-01-10T10:00:00Z', 'publishedAt: Expected a date'],
  ['a fractional order', 'order: 1', 'order: 1.5', 'order: Expected a whole number'],
  ['an unknown role', 'order: 1', 'order: 1\ntargetRole: spouse', 'targetRole: Unknown role.'],
  ['an unquoted colon', 'Plan ahead', 'Money: plan ahead', 'line 4: Unquoted ": "'],
  ['an unquoted " #"', 'Plan ahead', 'Rule #1', 'line 4: Unquoted " #" ends the text after "Rule"'],
  ['a leading "#"', 'Plan ahead', '#1 rule', 'line 4: Unquoted " #"'],
  ['a leading "*"', 'Plan ahead', '*New*', 'line 4: The text starts with "*".'],
  ['a leading "!"', 'Plan ahead', '!Important news', 'line 4: The text starts with "&" or "!".'],
  ['text in brackets', 'Plan ahead', '[Draft]', 'title.en: Expected text.'],
  ['a code fence', 'order: 1', '```yaml\norder: 1', 'line 1: A Markdown code fence'],
  ['a body without "|"', 'en: |', 'en:', 'line 11: The paragraphs or bullets would be joined.'],
  ['a folded body', 'en: |', 'en: >', 'line 10: The paragraphs or bullets would be joined.'],
  ['a tab indent', '  en: Plan', '\ten: Plan', 'line 4: The line is indented with a tab.'],
  ['a repeated field', 'order: 1', 'order: 1\norder: 2', 'line 2: The field is repeated.'],
  ['an unclosed quote', 'Plan ahead', '"Plan ahead', 'line 4: '],
])('names the location and the cause of %s', (_name, original, replacement, expectedMessage) => {
  const files = { [TIP_PATH]: TIP_YAML.replace(original, replacement) };

  expect(() => compileFiles(files)).toThrow(`${TIP_PATH}: ${expectedMessage}`);
});

test.each(['www.example.org', 'mailto:a@example.org', 'https://example.org/a b'])(
  'rejects the link URL %s',
  (url) => {
    const files = { [TIP_PATH]: `${TIP_YAML}links:\n  - label: Help\n    url: ${url}\n` };

    expect(() => compileFiles(files)).toThrow('links[1].url: Expected a URL that starts with');
  },
);

test.each([
  ['website: example.org', 'website: Expected a URL'],
  ['postalCode: K7K', 'postalCode: Expected a postal code'],
  ['phone: 613-555-0100 or 613-555-0101', 'phone: Expected one phone number'],
  ['phone: 613-555-010', 'phone: Expected one phone number'],
  ['services: Child care', 'services: Expected a list.'],
  ['isLocationApproximate: maybe', 'isLocationApproximate: Expected true or false.'],
  ['address: #5-32 Main Street', 'line 4: Unquoted " #"'],
])('rejects the office field "%s"', (line, expectedMessage) => {
  expect(() => compileFiles({ 'offices/a.yaml': `${OFFICE_YAML}${line}\n` })).toThrow(
    expectedMessage,
  );
});

test('rejects an unquoted comma between braces', () => {
  const files = { 'templates/pre/a.yaml': 'name: { en: Home, car, fr: Maison }\nitems: [Keys]\n' };

  expect(() => compileFiles(files)).toThrow('name.car: Expected only "en" and "fr".');
});

test('rejects a checklist item that is too long for the app', () => {
  const files = { 'templates/pre/a.yaml': `name: Home\nitems:\n  - ${'a'.repeat(201)}\n` };

  expect(() => compileFiles(files)).toThrow('items[1]: The text exceeds 200 characters.');
});

test.each([
  ['links[1].label', TIP_PATH, `${TIP_YAML}links:\n  - label: ""\n    url: https://example.org\n`],
  ['links[1].url', TIP_PATH, `${TIP_YAML}links:\n  - label: Help\n    url: null\n`],
  ['translations', TIP_PATH, `${TIP_YAML}translations: []\n`],
  ['services[1]', 'offices/a.yaml', `${OFFICE_YAML}services: [""]\n`],
  ['items[2]', 'templates/pre/a.yaml', 'name: Home\nitems: [Keys, ""]\n'],
  ['items', 'templates/pre/a.yaml', 'name: Home\nitems: []\n'],
  ['name.fr', 'templates/pre/a.yaml', `name: { en: Home, fr: ${'a'.repeat(61)} }\nitems: [Keys]\n`],
])('rejects an invalid %s that the app would tolerate', (location, filePath, yaml) => {
  expect(() => compileFiles({ [filePath]: yaml })).toThrow(`${filePath}: ${location}: `);
});

test('rejects a file that is not UTF-8', () => {
  const files = { [TIP_PATH]: Buffer.from(TIP_YAML, 'latin1') };

  expect(() => compileFiles(files)).toThrow('Save the file as UTF-8.');
});

test('rejects an empty file', () => {
  expect(() => compileFiles({ [TIP_PATH]: '' })).toThrow(`${TIP_PATH}: The file is empty.`);
});
