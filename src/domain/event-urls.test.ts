import { toSubscriptionUrl } from './event-urls';

test.each(['https', 'http', 'webcal'])('subscribes to an %s URL through webcal', (scheme) => {
  expect(toSubscriptionUrl(`${scheme}://centre.example/a%40b.ics?key=1`)).toBe(
    'webcal://centre.example/a%40b.ics?key=1',
  );
});
