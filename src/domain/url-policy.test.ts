import { canLoadFrame, canLoadUrl, getDisplayHost, getLinkTarget } from './url-policy';

const FEED_URL = 'http://feed.example:8082/app/content.json';

describe('canLoadUrl', () => {
  test.each([
    'https://site.example/page',
    'HTTPS://SITE.EXAMPLE',
    'http://feed.example:8082/guide.pdf',
  ])('permits %s', (url) => {
    expect(canLoadUrl(url, FEED_URL)).toBe(true);
  });

  test.each([
    'http://site.example',
    'http://feed.example',
    'http://feed.example:8083',
    'http://feed.example:8082@site.example',
    'blob:http://feed.example:8082/1',
    'file:///documents/guide.pdf',
    'javascript:void(0)',
    'data:text/html,text',
    'webcal://site.example/calendar.ics',
    'porchlight://resources',
    './guide.pdf',
    '',
  ])('forbids "%s"', (url) => {
    expect(canLoadUrl(url, FEED_URL)).toBe(false);
  });

  test('forbids http: in a build without a feed', () => {
    expect(canLoadUrl(FEED_URL, null)).toBe(false);
  });

  test('forbids http: on the host of an https: feed', () => {
    expect(canLoadUrl('http://feed.example/page', 'https://feed.example/content.json')).toBe(false);
  });
});

test.each([
  ['https://site.example/page', 'browser'],
  ['https://site.example/search?query=guide.pdf', 'browser'],
  ['https://site.example/Guide.PDF?version=2#page=3', 'pdf'],
  ['http://site.example/guide.pdf', 'system'],
  ['tel:+16135550100', 'system'],
  ['mailto:hello@centre.example', 'system'],
  ['intent://site.example', 'blocked'],
  ['file:///documents/guide.pdf', 'blocked'],
  ['not a URL', 'blocked'],
])('getLinkTarget maps %s to %s', (url, expectedTarget) => {
  expect(getLinkTarget(url, FEED_URL)).toBe(expectedTarget);
});

test.each([
  ['about:blank', true],
  ['https://video.example/embed', true],
  ['http://video.example/embed', false],
])('canLoadFrame maps %s to %s', (url, expectedResult) => {
  expect(canLoadFrame(url, FEED_URL)).toBe(expectedResult);
});

test('getDisplayHost omits credentials, "www." and the port', () => {
  expect(getDisplayHost('https://centre.example@www.site.example:8443/page')).toBe('site.example');
});
