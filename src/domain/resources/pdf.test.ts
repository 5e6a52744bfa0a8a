import { derivePdfTitle } from './pdf';

test.each([
  ['https://site.example/files/family_care-plan.pdf?version=2', 'Family care plan'],
  ['https://site.example/%C3%A9t%C3%A9%202025.PDF', 'Été 2025'],
  ['https://site.example/100%.pdf', '100%'],
  ['https://site.example/.pdf', 'site.example'],
])('derivePdfTitle maps %s to "%s"', (url, expectedTitle) => {
  expect(derivePdfTitle(url)).toBe(expectedTitle);
});
