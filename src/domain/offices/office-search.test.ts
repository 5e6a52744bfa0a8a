import postalAreaCentres from '@assets/postal-areas.json';
import { buildOffice } from '@tests/support/build-office';

import { getStarterFeed } from '@/services/content/starter-content';

import { findFeaturedResult, searchOffices } from './office-search';

const { offices: starterOffices } = getStarterFeed();
const HALIFAX_POSITION = { latitude: 44.6712, longitude: -63.5772 };

function runSearch(postalText: string, { position = null, offices = starterOffices } = {}) {
  return searchOffices(offices, { postalText, position, locale: 'en-CA' });
}

function listIds({ results }) {
  return results.map(({ office }) => office.id);
}

test('orders by name without a position, accented letters included', () => {
  const offices = ['Zeta', 'Érable', 'alpha'].map((name) => buildOffice({ id: name, name }));

  expect(listIds(runSearch('', { offices }))).toEqual(['alpha', 'Érable', 'Zeta']);
});

test('orders by distance from a position', () => {
  const search = runSearch('', { position: HALIFAX_POSITION });

  expect(listIds(search).slice(0, 4)).toEqual(['halifax', 'greenwood', 'pei', 'gagetown']);
});

test('filters by the first character', () => {
  expect(listIds(runSearch('k'))).toEqual(['kingston', 'ncr', 'petawawa', 'trenton']);
});

test.each(['K7', 'k7k', ' k7k 5', 'K7K-5G', 'k7k5g2'])('matches Kingston for "%s"', (text) => {
  expect(listIds(runSearch(text))).toEqual(['kingston']);
});

test('ignores case and hyphens in the postal code of an office', () => {
  const offices = [buildOffice({ postalCode: 'b3l-0z0' })];

  expect(runSearch('B3L 0', { offices }).status).toBe('success');
});

test.each(['12', 'KK'])('reports "%s" as invalid and keeps every office', (text) => {
  expect(runSearch(text)).toEqual({ ...runSearch(''), status: 'invalid' });
});

test.each(['K7L', 'k7l 3n6'])('suggests three offices for "%s", Kingston first', (text) => {
  const search = runSearch(text);

  expect(search).toMatchObject({ status: 'noMatch', postalAreaPrefix: 'K7L' });
  expect(listIds(search)).toEqual(['kingston', 'trenton', 'ncr']);
});

test('measures suggestions from the postal area, not from the position', () => {
  expect(runSearch('K7L', { position: HALIFAX_POSITION })).toEqual(runSearch('K7L'));
});

test.each([
  ['an incomplete area', 'M', 'M', 'toronto'],
  ['an area that is not in the table', 'H2Q', 'H2', 'montreal'],
])('suggests offices for %s', (_name, text, expectedPrefix, expectedId) => {
  const search = runSearch(text);

  expect([search.postalAreaPrefix, listIds(search)[0]]).toEqual([expectedPrefix, expectedId]);
});

test('suggests nothing for a first letter that no postal area has', () => {
  expect(runSearch('Z9Z')).toEqual({ status: 'noMatch', results: [] });
});

test('marks a distance from a postal area as approximate', () => {
  const [result] = runSearch('K7L', { offices: [buildOffice()] }).results;

  expect(result.distance.isApproximate).toBe(true);
});

test('marks no match as nearest when the filter excludes the nearest office', () => {
  const { results } = runSearch('K7K', { position: HALIFAX_POSITION });

  expect(results).toMatchObject([{ isNearest: false }]);
});

test('finds an office for each of the 1,651 postal areas', () => {
  const areaCodes = Object.keys(postalAreaCentres);

  expect(areaCodes.filter((code) => runSearch(code).results.length > 0)).toHaveLength(1651);
});

test('features the only match', () => {
  expect(findFeaturedResult(runSearch('K7K').results, null).office.id).toBe('kingston');
});

test('features nothing among several matches without a position', () => {
  expect(findFeaturedResult(runSearch('K').results, null)).toBeUndefined();
});
