import { parseEventDescription } from './event-description';

const PAGE_URL = 'https://example.org/join';

test('returns no text or links for a null description', () => {
  expect(parseEventDescription(null)).toEqual({ text: '', links: [] });
});

test.each([
  'For ages < 5 and > 2',
  'First line\n\n  Indented line\nLast line',
  'Write to Sam <a.sam@example.org>',
  'Bring <a snack> for the Q&A',
  'Join<https://example.org/?a=1&copy=2>',
])('leaves the plain text %j intact', (description) => {
  expect(parseEventDescription(description).text).toBe(description);
});

test.each([
  ['paragraphs', '<p>One</p>\n<p>Two</p>', 'One\n\nTwo'],
  ['line breaks', 'One<br>Two<BR/><br /><br>Three', 'One\nTwo\n\nThree'],
  ['nested divisions', '<div><div>One</div></div><div>Two</div>', 'One\nTwo'],
  ['list items', 'Bring:<ul>\n  <li>Hat</li>\n  <li>Mitts</li>\n</ul>', 'Bring:\n- Hat\n- Mitts'],
  [
    'paragraphs in list items',
    '<ol><li><p>Hat</p></li><li><p>Mitts</p></li></ol>',
    '- Hat\n- Mitts',
  ],
  [
    'table rows',
    '<table><tr><td>9:00</td><td>Tea</td><tr><td>10:00</td></table>',
    '9:00 Tea\n10:00',
  ],
  [
    'inline tags mixed with newlines',
    '<b>Free</b>\n\nAges < 5\nDrop in',
    'Free\n\nAges < 5\nDrop in',
  ],
  ['wrapped source lines', '<p>One\n   two</p>', 'One two'],
  ['entities', '<p>Caf&eacute; &amp; th&#233;</p>', 'Café & thé'],
  ['entities without tags', 'Kids&#8217; arts &amp; crafts', 'Kids’ arts & crafts'],
  ['styles, scripts and comments', '<style>p{}</style><script>x()</script><!-- y -->Hi', 'Hi'],
])('reduces %s to text', (_name, description, expectedText) => {
  expect(parseEventDescription(description).text).toBe(expectedText);
});

test('labels a link with the text of its anchor', () => {
  const { links } = parseEventDescription(`<a href="${PAGE_URL}?a=1&amp;b=2">Sign <b>up</b></a>`);

  expect(links).toEqual([{ label: 'Sign up', url: `${PAGE_URL}?a=1&b=2` }]);
});

test.each([
  ['at the end of a sentence', `Register at ${PAGE_URL}.`],
  ['in parentheses', `Register (${PAGE_URL}), then come.`],
  ['in angle brackets', `Register<${PAGE_URL}>`],
  ['in HTML text', `<p>${PAGE_URL}</p><p>Next</p>`],
  ['in an anchor without text', `<a href="${PAGE_URL}"><img src="poster.png"></a>`],
  ['that is repeated', `<a href="${PAGE_URL}">${PAGE_URL}</a> or ${PAGE_URL}`],
])('returns one link for a URL %s', (_name, description) => {
  expect(parseEventDescription(description).links).toEqual([{ label: PAGE_URL, url: PAGE_URL }]);
});

test('keeps a closing parenthesis that the URL opened', () => {
  expect(parseEventDescription(`${PAGE_URL}_(2027).`).links).toMatchObject([
    { url: `${PAGE_URL}_(2027)` },
  ]);
});

test.each(['javascript:void(0)', 'mailto:sam@example.org', '/join'])('drops the link %s', (url) => {
  expect(parseEventDescription(`<a href="${url}">Sam</a>`)).toEqual({ text: 'Sam', links: [] });
});
