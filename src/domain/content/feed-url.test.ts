import { buildFeedUrl } from './feed-url';

test.each([
  'https://centre.example/app',
  ' https://centre.example/app/ ',
  'https://centre.example/app/content.json',
])('"%s" leads to content.json', (setting) => {
  expect(buildFeedUrl(setting, true)).toBe('https://centre.example/app/content.json');
});

test.each([undefined, ''])('%j means no feed', (setting) => {
  expect(buildFeedUrl(setting, true)).toBeNull();
});

test('a release refuses an http URL', () => {
  expect(() => buildFeedUrl('http://centre.example', true)).toThrow('must start with "https://"');
});

test('a development build accepts an http URL', () => {
  expect(buildFeedUrl('http://localhost:8082', false)).toBe('http://localhost:8082/content.json');
});
