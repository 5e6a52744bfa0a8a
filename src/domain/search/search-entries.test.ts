import { buildFeed, buildTip } from '@tests/support/build-feed';

import { parseContentFeed } from '../content/content-feed';
import { searchEntries } from './search-entries';
import { buildSearchIndex } from './search-index';

function findKeys(query, { checklists = [], upcomingEvents = [], ...collections }) {
  const content = parseContentFeed(buildFeed(collections)).feed;
  const groups = searchEntries(
    buildSearchIndex({ content, checklists, upcomingEvents, provinceNames: { NS: 'Nova Scotia' } }),
    query,
  );
  return [...groups.values()].flat().map(({ key }) => key);
}

test.each([
  ['deploiement', 'Le déploiement'],
  ['DÉPLOIEMENT', 'Le deploiement'],
  ['soeur', 'Votre sœur'],
  ['sœur', 'Votre soeur'],
  ["l'ecole", 'À l’école'],
  ['  attorney  power ', 'Power of attorney'],
  ['pass', 'A bypass and a passport'],
  ['c++', 'Learn C++'],
  ['🎂', 'Cake 🎂'],
])('"%s" finds "%s"', (query, body) => {
  expect(findKeys(query, { tips: [buildTip({ body })] })).toEqual(['tips:tip-1']);
});

test.each([
  ['car', 'Scared'],
  ['power bill', 'Power of attorney'],
  ['.*', 'Anything'],
  [' ', 'Anything'],
])('"%s" does not find "%s"', (query, body) => {
  expect(findKeys(query, { tips: [buildTip({ body })] })).toEqual([]);
});

test('a match in a title precedes a match in a body', () => {
  const tips = [buildTip({ body: 'Halifax' })];
  const offices = [{ id: 'east', name: 'Halifax', latitude: 44, longitude: -63 }];

  expect(findKeys('halifax', { tips, offices })).toEqual(['offices:east', 'tips:tip-1']);
});

test.each(['b3k5x5', 'nova scotia'])('"%s" finds the office', (query) => {
  const offices = [
    {
      id: 'east',
      name: 'East',
      latitude: 44,
      longitude: -63,
      province: 'NS',
      postalCode: 'B3K 5X5',
    },
  ];

  expect(findKeys(query, { offices })).toEqual(['offices:east']);
});

test('a note finds its checklist item', () => {
  const checklists = [{ items: [{ id: 'item', text: 'Sign', note: 'Needs a witness' }] }];

  expect(findKeys('witness', { checklists })).toEqual(['checklistItems:item']);
});

test('a repeating event appears once', () => {
  const upcomingEvents = ['first', 'second'].map((id) => ({ id, uid: 'series', title: 'Coffee' }));

  expect(findKeys('coffee', { upcomingEvents })).toEqual(['events:first']);
});
