import { getStarterFeed } from '@/services/content/starter-content';

import { getFamilyLinePhone } from './family-line';

const id = 'family-information-line';

test('takes the number from the feed', () => {
  const helpLine = { id, name: 'Line', description: 'Help.', phone: '613-555-0199' };

  expect(getFamilyLinePhone([helpLine])).toBe('613-555-0199');
});

test('defaults to the number in the starter content', () => {
  expect(getStarterFeed().helpLines).toContainEqual(
    expect.objectContaining({ id, phone: getFamilyLinePhone([]) }),
  );
});
