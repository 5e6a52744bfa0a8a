import { buildTip } from '@tests/support/build-feed';
import { buildDates } from '@tests/support/deployment-dates';

import { selectUpNext } from './up-next';

function selectEntries(sources) {
  const emptySources = {
    unreadTips: [],
    checklists: [],
    deadlines: [],
    upcomingEvents: [],
    dates: buildDates(null, null),
  };
  return selectUpNext({ ...emptySources, ...sources }, '2025-04-01');
}

function buildAllDayEvent(startsAt) {
  return { allDay: true, startsAt, endsAt: '2025-05-01' };
}

test('of five candidates, the latest one is left out', () => {
  const entries = selectEntries({
    unreadTips: [buildTip()],
    checklists: [{ items: [{ dueDate: '2025-03-30' }] }],
    deadlines: [{ date: '2025-04-10' }],
    upcomingEvents: [buildAllDayEvent('2025-04-20')],
    dates: buildDates(null, '2025-04-10T12:00'),
  });

  expect(entries.map(({ kind }) => kind)).toEqual(['tip', 'item', 'milestone', 'deadline']);
});

test('the earliest unchecked item is chosen', () => {
  const items = [
    { dueDate: '2025-04-03' },
    { dueDate: '2025-03-01', done: true },
    { dueDate: '2025-04-02' },
  ];

  expect(selectEntries({ checklists: [{ items }] })).toMatchObject([{ item: items[2] }]);
});

test('an item due in over a week is left out', () => {
  expect(selectEntries({ checklists: [{ items: [{ dueDate: '2025-04-09' }] }] })).toEqual([]);
});

test('a deadline in over three weeks is left out', () => {
  expect(selectEntries({ deadlines: [{ date: '2025-04-23' }] })).toEqual([]);
});

test('an event that began on an earlier day is skipped', () => {
  const upcomingEvents = [buildAllDayEvent('2025-03-01'), buildAllDayEvent('2025-04-05')];

  expect(selectEntries({ upcomingEvents })).toMatchObject([{ date: '2025-04-05' }]);
});
