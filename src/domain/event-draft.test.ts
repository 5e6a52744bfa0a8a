import { buildEventDraft, getPlatformDates } from './event-draft';

const timedEvent = {
  id: 'potluck_single',
  uid: 'potluck',
  title: 'Potluck',
  allDay: false,
  startsAt: '2027-03-13T15:00:00.000Z',
  endsAt: '2027-03-13T16:00:00.000Z',
  location: null,
  description: null,
};

test.each(['ios', 'android'])('keeps the instants of a timed event on %s', (platform) => {
  expect(getPlatformDates(timedEvent, platform)).toEqual({
    startDate: new Date('2027-03-13T15:00Z'),
    endDate: new Date('2027-03-13T16:00Z'),
  });
});

test.each([
  ['android', '2027-03-13T00:00Z', '2027-03-16T00:00Z'],
  ['ios', '2027-03-13T00:00-05:00', '2027-03-15T00:00-04:00'],
])(
  'converts all-day dates across a clock change for %s',
  (platform, expectedStart, expectedEnd) => {
    const schedule = { allDay: true, startsAt: '2027-03-13', endsAt: '2027-03-16' };

    expect(getPlatformDates(schedule, platform)).toEqual({
      startDate: new Date(expectedStart),
      endDate: new Date(expectedEnd),
    });
  },
);

test.each([
  [null, ''],
  ['Join at https://example.org/a', 'Join at https://example.org/a'],
  [
    '<p>Please <a href="https://example.org/a">book</a></p>',
    'Please book\n\nbook\nhttps://example.org/a',
  ],
])('writes the description %j as the notes %j', (description, expected) => {
  expect(buildEventDraft({ ...timedEvent, description }, 'Potluck').notes).toBe(expected);
});
