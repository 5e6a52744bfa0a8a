import { buildDates } from '@tests/support/deployment-dates';
import { addDays } from 'date-fns/addDays';

import { NO_DATES } from './deployment';
import { STAGES } from './deployment-stage';
import { toLocalDate } from './local-date';
import { buildReminderPlan } from './reminder-plan';

const NOW = new Date('2025-01-01T12:00');

function buildPlan(overrides = {}) {
  return buildReminderPlan({
    now: NOW,
    time: '19:00',
    dates: buildDates('2025-01-10T12:00', '2025-07-10T12:00'),
    unreadTips: STAGES.map((stage) => ({ stage })),
    checklistItems: [],
    ...overrides,
  });
}

function buildReminders(target: string, localDates: string[]) {
  return localDates.map((localDate) => ({ target, firesAt: new Date(`${localDate}T19:00`) }));
}

describe('the daily reminder', () => {
  test('runs until the current stage ends', () => {
    expect(buildPlan()).toMatchObject({
      dailyTime: '19:00',
      dailyEndsAt: new Date('2025-01-10T12:00'),
    });
  });

  test('runs through a stage that starts at this instant', () => {
    expect(buildPlan({ now: new Date('2025-01-10T12:00') }).dailyEndsAt).toEqual(
      new Date('2025-01-17T12:00'),
    );
  });

  test('is off when only other stages have unread tips', () => {
    expect(buildPlan({ unreadTips: [{ stage: 'mid' }] }).dailyTime).toBeNull();
  });

  test.each([
    ['without dates', { dates: NO_DATES }],
    ['in the last stage', { now: new Date('2026-01-01T12:00') }],
  ])('has no end %s', (_description, overrides) => {
    expect(buildPlan(overrides)).toEqual({
      dailyTime: '19:00',
      dailyEndsAt: null,
      datedReminders: [],
    });
  });
});

describe('stage reminders', () => {
  test.each([
    [
      'fall on the first day of each coming stage',
      {},
      ['2025-01-10', '2025-01-17', '2025-06-10', '2025-07-10', '2025-08-09'],
    ],
    ['omit a stage without unread tips', { unreadTips: [{ stage: 'reunion' }] }, ['2025-07-10']],
    ['omit stages that have begun', { now: new Date('2025-07-11T12:00') }, ['2025-08-09']],
    [
      'omit the stage that a 20-day deployment skips',
      { dates: buildDates('2025-01-20T12:00', '2025-02-09T12:00') },
      ['2025-01-20', '2025-01-27', '2025-02-09', '2025-03-11'],
    ],
    [
      'omit a stage that ends before the reminder time',
      { dates: buildDates('2025-01-10T08:00', '2025-01-10T17:00') },
      ['2025-01-10', '2025-02-09'],
    ],
    [
      'move to the next day when the stage starts after the reminder time',
      { dates: { startAt: new Date('2025-01-10T22:00'), returnAt: null } },
      ['2025-01-11', '2025-01-18'],
    ],
    [
      'need only a return date',
      { dates: { startAt: null, returnAt: new Date('2025-07-10T12:00') } },
      ['2025-06-10', '2025-07-10', '2025-08-09'],
    ],
  ])('%s', (_description, overrides, expectedDates) => {
    expect(buildPlan(overrides).datedReminders).toEqual(buildReminders('tips', expectedDates));
  });
});

describe('due date reminders', () => {
  const buildItem = (dueDate: string | null, done = false) => ({ dueDate, done });

  test('are one per day, in date order', () => {
    const checklistItems = [
      buildItem('2025-02-01'),
      buildItem('2025-01-01'),
      buildItem('2025-02-01'),
    ];

    expect(buildPlan({ unreadTips: [], checklistItems }).datedReminders).toEqual(
      buildReminders('checklists', ['2025-01-01', '2025-02-01']),
    );
  });

  test.each([
    ['checked', buildItem('2025-02-01', true)],
    ['overdue', buildItem('2024-12-31')],
    ['undated', buildItem(null)],
  ])('omit an item that is %s', (_description, item) => {
    expect(buildPlan({ unreadTips: [], checklistItems: [item] }).datedReminders).toEqual([]);
  });

  test('are limited to the earliest 29 beside five stage reminders', () => {
    const dueDates = Array.from({ length: 100 }, (_, index) => toLocalDate(addDays(NOW, index)));
    const checklistItems = dueDates.map((dueDate) => buildItem(dueDate));

    expect(buildPlan({ checklistItems }).datedReminders).toEqual([
      ...buildPlan().datedReminders,
      ...buildReminders('checklists', dueDates.slice(0, 29)),
    ]);
  });
});
