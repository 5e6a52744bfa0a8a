import { buildResource } from '@tests/support/build-resource';

import { groupResources } from './resource-groups';

const savedPdfs = new Map([['guide', buildResource({ fileName: 'saved.pdf' })]]);

function summarizeGroups(groups) {
  return groups.map(({ category, entries }) => [
    category,
    ...entries.map(({ type, resource }) => `${type} ${resource.id}`),
  ]);
}

test('groups by category in the order of first appearance', () => {
  const resources = [
    buildResource(),
    buildResource({ id: 'site', kind: 'web', category: 'Children' }),
    buildResource({ id: 'planner' }),
  ];

  expect(summarizeGroups(groupResources(resources, savedPdfs, null))).toEqual([
    ['Deployment', 'download guide', 'download planner'],
    ['Children', 'link site'],
  ]);
});

test('lists a PDF at a forbidden URL as a link', () => {
  const resources = [buildResource({ url: 'http://site.example/guide.pdf' })];

  expect(summarizeGroups(groupResources(resources, new Map(), null))).toEqual([
    ['Deployment', 'link guide'],
  ]);
});

test('keeps a saved PDF whose resource became a web link', () => {
  const resources = [buildResource({ kind: 'web' })];

  expect(summarizeGroups(groupResources(resources, savedPdfs, null))).toEqual([
    ['Deployment', 'link guide'],
    [null, 'download guide'],
  ]);
});
