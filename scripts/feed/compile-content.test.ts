import {
  CALENDAR_ICS,
  compileFiles,
  OFFICE_YAML,
  removeProjects,
  TIP_PATH,
  TIP_YAML,
} from './test-support';

afterEach(removeProjects);

const HELP_LINE_YAML = 'name: Line\ndescription: For all.\nphone: 613-555-0100\n';

test('takes the id from the file name and the stage from the directory', () => {
  const { feed } = compileFiles({ 'tips/preReunion/almost-home.yaml': TIP_YAML });

  expect(feed.tips).toMatchObject([{ id: 'almost-home', stage: 'preReunion' }]);
});

test('puts English in the base fields and French in translations', () => {
  const { feed } = compileFiles({ [TIP_PATH]: TIP_YAML });

  expect(feed.tips[0]).toMatchObject({
    body: 'Make a list.\n\n- Bills',
    translations: { fr: { body: 'Faites une liste.\n\n- Factures' } },
  });
});

test('uses a plain string for both languages', () => {
  const { feed } = compileFiles({
    'templates/pre/home.yaml': 'name: Home\nitems:\n  - Wi-Fi\n  - { en: Keys, fr: Clés }\n',
  });

  expect(feed.templates[0]).toMatchObject({
    items: ['Wi-Fi', 'Keys'],
    translations: { fr: { items: ['Wi-Fi', 'Clés'] } },
  });
});

test('translates the label and the URL of a link', () => {
  const links = `links:
  - label: { en: Help, fr: Aide }
    url: { en: https://example.org/en, fr: https://example.org/fr }
`;

  const { feed } = compileFiles({ [TIP_PATH]: TIP_YAML + links });

  expect(feed.tips[0]).toMatchObject({
    links: [{ label: 'Help', url: 'https://example.org/en' }],
    translations: { fr: { links: [{ label: 'Aide', url: 'https://example.org/fr' }] } },
  });
});

test('omits source-only fields from the feed', () => {
  const { feed } = compileFiles({ 'help-lines/line.yaml': `order: 1\n${HELP_LINE_YAML}` });

  expect(feed.helpLines).toEqual([
    { id: 'line', name: 'Line', description: 'For all.', phone: '613-555-0100' },
  ]);
});

test('sorts help lines by order', () => {
  const { feed } = compileFiles({
    'help-lines/a.yaml': `order: 10\n${HELP_LINE_YAML}`,
    'help-lines/b.yaml': `order: 9\n${HELP_LINE_YAML}`,
  });

  expect(feed.helpLines).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

test('sorts mailing deadlines by date', () => {
  const { feed } = compileFiles({
    'mailing-deadlines/a.yaml': 'title: Winter\ndate: 2027-11-15\n',
    'mailing-deadlines/b.yaml': 'title: Spring\ndate: 2027-03-01\n',
  });

  expect(feed.mailingDeadlines).toMatchObject([{ date: '2027-03-01' }, { date: '2027-11-15' }]);
});

test('reads an unquoted number as text, with its leading zero', () => {
  const { feed } = compileFiles({
    'help-lines/line.yaml': `order: 1\nsmsNumber: 068686\n${HELP_LINE_YAML}`,
  });

  expect(feed.helpLines).toMatchObject([{ smsNumber: '068686' }]);
});

test.each(['k7k5g2', 'k7k-5g2', 'K7K 5G2'])('formats the postal code %s', (postalCode) => {
  const { feed } = compileFiles({ 'offices/a.yaml': `${OFFICE_YAML}postalCode: ${postalCode}\n` });

  expect(feed.offices).toMatchObject([{ postalCode: 'K7K 5G2' }]);
});

test.each([
  ['CRLF line endings', TIP_YAML.replaceAll('\n', '\r\n')],
  ['CR line endings', TIP_YAML.replaceAll('\n', '\r')],
  ['no-break spaces after keys', TIP_YAML.replaceAll(': ', ':\u00A0')],
  ['no-break spaces as indentation', TIP_YAML.replaceAll('  ', '\u00A0 ')],
  ['a byte order mark', `\uFEFF${TIP_YAML}`],
  ['decomposed accents', TIP_YAML.normalize('NFD')],
  ['a quoted date', TIP_YAML.replace('2027-01-10', '"2027-01-10"')],
  ['a quoted order', TIP_YAML.replace('order: 1', 'order: "1"')],
  ['a comment after a number', TIP_YAML.replace('order: 1', 'order: 1 # first')],
  ['empty optional fields', `${TIP_YAML}links:\ntargetRole:\n`],
])('gives the same feed for a file with %s', (_name, source) => {
  const expected = compileFiles({ [TIP_PATH]: TIP_YAML }).feed;

  expect(compileFiles({ [TIP_PATH]: source }).feed).toEqual(expected);
});

test('ignores the case of targetRole', () => {
  const { feed } = compileFiles({ [TIP_PATH]: `${TIP_YAML}targetRole: Family\n` });

  expect(feed.tips).toMatchObject([{ targetRole: 'family' }]);
});

test('keeps a no-break space before a French colon', () => {
  const { feed } = compileFiles({
    [TIP_PATH]: TIP_YAML.replace('Factures', 'Factures\u00A0: eau'),
  });

  expect(feed.tips[0].translations.fr.body).toContain('Factures\u00A0: eau');
});

test('gives calendar.ics a relative URL', () => {
  expect(compileFiles({ 'calendar.ics': CALENDAR_ICS })).toMatchObject({
    feed: { calendarFeedUrl: './calendar.ics' },
    files: [{ outputPath: 'calendar.ics' }],
  });
});

test('rejects calendar.ics together with calendarFeedUrl', () => {
  const files = {
    'calendar.ics': CALENDAR_ICS,
    'centre.yaml': 'contactAddress: a@example.org\ncalendarFeedUrl: webcal://example.org/a.ics\n',
  };

  expect(() => compileFiles(files)).toThrow('centre.yaml: calendarFeedUrl: The feed has one');
});

test('lists the problems of every file in one error', () => {
  const files = { [TIP_PATH]: '', 'offices/a.yaml': '' };

  expect(() => compileFiles(files)).toThrow(
    /2 problems.*\n.*plan-ahead\.yaml.*\n.*offices\/a\.yaml/,
  );
});
