import { buildCalendar, buildEvent } from '@tests/support/build-calendar';
import { buildFeed, FEED_URL } from '@tests/support/build-feed';
import { advanceClock, createTestPhone, startApplication } from '@tests/support/test-phone';

const CALENDAR_URL = 'https://calendar.example/centre.ics';
const OTHER_URL = 'https://calendar.example/other.ics';

function buildTitledCalendar(title: string, ...lines: string[]) {
  return buildCalendar(buildEvent(`SUMMARY:${title}`, 'DTSTART:20250410T140000Z', ...lines));
}

/** Starts the app and runs its first checks. CALENDAR_URL serves one event, "Potluck". */
async function createEventsFixture(calendarFeedUrl = CALENDAR_URL) {
  const phone = await createTestPhone({ feed: buildFeed({ calendarFeedUrl }) });
  const { httpClient } = phone.adapters;
  httpClient.setResponse(CALENDAR_URL, buildTitledCalendar('Potluck'));
  httpClient.setResponse(OTHER_URL, buildTitledCalendar('Skating'));
  const { content, events } = (await startApplication(phone)).stores;
  await content.getState().refreshContent();
  await events.getState().refreshStaleEvents();

  return {
    phone,
    httpClient,
    getState: events.getState,
    listTitles: () => events.getState().events.map(({ title }) => title),
    listRequests: () => httpClient.requestedUrls.filter((url) => url.endsWith('.ics')),
    publishCalendarUrl: (url?: string) => {
      httpClient.setResponse(
        FEED_URL,
        JSON.stringify(buildFeed({ version: 2, calendarFeedUrl: url })),
      );
      return content.getState().refreshContent();
    },
  };
}

describe('requests', () => {
  test('fetches a webcal URL over HTTPS', async () => {
    const { listRequests } = await createEventsFixture('webcal://calendar.example/centre.ics');

    expect(listRequests()).toEqual([CALENDAR_URL]);
  });

  test('does not fetch an HTTP URL on another origin', async () => {
    const { listRequests, getState } = await createEventsFixture('http://calendar.example/a.ics');

    expect(listRequests()).toEqual([]);
    expect(getState().hasRefreshFailed).toBe(true);
  });

  test('limits the body to 25 MB', async () => {
    const { httpClient, getState } = await createEventsFixture();
    const getText = jest.spyOn(httpClient, 'getText');

    await getState().refreshEvents();

    expect(getText).toHaveBeenCalledWith(CALENDAR_URL, 25_000_000);
  });

  test('shares one request between concurrent refreshes', async () => {
    const { getState, listRequests } = await createEventsFixture();

    await Promise.all([getState().refreshEvents(), getState().refreshEvents()]);

    expect(listRequests()).toHaveLength(2);
  });

  test.each([
    { hourCount: 23, expectedCount: 1 },
    { hourCount: 25, expectedCount: 2 },
    { hourCount: -1, expectedCount: 2 },
  ])(
    'has made $expectedCount requests after $hourCount hours',
    async ({ hourCount, expectedCount }) => {
      const { phone, getState, listRequests } = await createEventsFixture();
      advanceClock(phone, hourCount);

      await getState().refreshStaleEvents();

      expect(listRequests()).toHaveLength(expectedCount);
    },
  );

  test('retries a failed refresh at the next check', async () => {
    const { httpClient, getState } = await createEventsFixture();
    httpClient.setResponse(CALENDAR_URL, new Error('status 500'));
    await getState().refreshEvents();
    httpClient.setResponse(CALENDAR_URL, buildTitledCalendar('Skating'));

    await getState().refreshStaleEvents();

    expect(getState()).toMatchObject({ events: [{ title: 'Skating' }], hasRefreshFailed: false });
  });
});

describe('responses', () => {
  test.each([
    ['a network error', new Error('Network Error')],
    ['an HTML page', '<!doctype html><h1>Sign in</h1>'],
    ['a truncated body', buildTitledCalendar('Skating').slice(0, -20)],
  ])('keeps the stored events after %s', async (_name, response) => {
    const { httpClient, getState } = await createEventsFixture();
    httpClient.setResponse(CALENDAR_URL, response);

    await getState().refreshEvents();

    expect(getState()).toMatchObject({ events: [{ title: 'Potluck' }], hasRefreshFailed: true });
  });

  test('keeps the stored events when the write fails', async () => {
    const { phone, httpClient, getState } = await createEventsFixture();
    httpClient.setResponse(CALENDAR_URL, buildTitledCalendar('Skating'));
    phone.device.setState({ isStorageFull: true });

    await getState().refreshEvents();

    expect(getState()).toMatchObject({ events: [{ title: 'Potluck' }], hasRefreshFailed: true });
  });

  test('clears the events for a valid empty calendar', async () => {
    const { httpClient, getState } = await createEventsFixture();
    httpClient.setResponse(CALENDAR_URL, buildCalendar());

    await getState().refreshEvents();

    expect(getState()).toMatchObject({ events: [], hasRefreshFailed: false });
  });

  test('skips a malformed event', async () => {
    const { httpClient, getState, listTitles } = await createEventsFixture();
    httpClient.setResponse(
      CALENDAR_URL,
      buildCalendar(
        buildEvent('UID:malformed', 'DTSTART:soon'),
        buildEvent('SUMMARY:Skating', 'DTSTART:20250410T140000Z'),
      ),
    );

    await getState().refreshEvents();

    expect(listTitles()).toEqual(['Skating']);
  });
});

describe('a change of calendarFeedUrl', () => {
  test('requests the new URL at once', async () => {
    const { publishCalendarUrl, listRequests } = await createEventsFixture();

    await publishCalendarUrl(OTHER_URL);

    expect(listRequests()).toEqual([CALENDAR_URL, OTHER_URL]);
  });

  test('is not implied by a new feed version', async () => {
    const { publishCalendarUrl, listRequests } = await createEventsFixture();

    await publishCalendarUrl(CALENDAR_URL);

    expect(listRequests()).toEqual([CALENDAR_URL]);
  });

  test('discards a late response from the previous URL', async () => {
    const { httpClient, getState, publishCalendarUrl, listTitles } = await createEventsFixture();
    const resolveResponse = jest.fn();
    httpClient.setResponse(
      CALENDAR_URL,
      new Promise((resolve) => resolveResponse.mockImplementation(resolve)),
    );
    const previousRefresh = getState().refreshEvents();
    await publishCalendarUrl(OTHER_URL);
    await getState().refreshStaleEvents();

    resolveResponse(buildTitledCalendar('Outdated'));
    await previousRefresh;

    expect(listTitles()).toEqual(['Skating']);
  });

  test('deletes the stored events when the URL is removed', async () => {
    const { getState, publishCalendarUrl, listTitles } = await createEventsFixture();

    await publishCalendarUrl(undefined);
    await getState().loadEvents();

    expect(listTitles()).toEqual([]);
  });
});

describe('startup', () => {
  test('restores the events with their emoji, quotes and markup', async () => {
    const { phone, httpClient, getState } = await createEventsFixture();
    const text = `🎉 "Sam's" <b>party</b>`;
    httpClient.setResponse(
      CALENDAR_URL,
      buildCalendar(
        buildEvent(
          `SUMMARY:${text}`,
          `LOCATION:${text}`,
          `DESCRIPTION:${text}`,
          'DTSTART:20250410T140000Z',
          'RRULE:FREQ=WEEKLY;COUNT=2',
        ),
        buildEvent('UID:closure', 'DTSTART;VALUE=DATE:20250412'),
      ),
    );
    await getState().refreshEvents();

    const { events } = (await startApplication(phone)).stores.events.getState();

    expect(events).toEqual(getState().events);
    expect(events.map(({ description }) => description)).toEqual([text, null, text]);
  });

  test.each(['en', 'fr'])('makes no request in language %s', async (languageCode) => {
    const { phone, listRequests } = await createEventsFixture();
    phone.device.setState({ languageCodes: [languageCode] });
    advanceClock(phone, 48);

    await startApplication(phone);

    expect(listRequests()).toHaveLength(1);
  });
});
