import { selectStageItems } from './stage-items';

test('the role puts its items first and hides none', () => {
  const items = [
    { id: 'family', stage: 'mid', order: 1, targetRole: 'family' },
    { id: 'everyone-second', stage: 'mid', order: 3 },
    { id: 'everyone-first', stage: 'mid', order: 2 },
    { id: 'member', stage: 'mid', order: 4, targetRole: 'member' },
  ];

  const ids = selectStageItems(items, 'mid', 'member').map(({ id }) => id);

  expect(ids).toEqual(['member', 'everyone-first', 'everyone-second', 'family']);
});
