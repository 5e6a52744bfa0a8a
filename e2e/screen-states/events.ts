import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { encodeRouteParameter } from '../../src/domain/route-parameter';
import { connectToEmptyFeed, changeDevice, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const LIST_URL = '/events';
const DETAIL_URL = `/events/${encodeRouteParameter('parcel-packing@example.org_single')}`;
const EMPTY_CALENDAR = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR\r\n';

function waitForEvents(page: Page) {
  return page.getByTestId('event-list').getByText('Parcel packing afternoon').waitFor();
}

function waitForDetail(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('events.add.action') }).waitFor();
}

function addEvent(page: Page, t: TFunction) {
  return tapControl(page, t('events.add.action'));
}

export const EVENT_STATES: ScreenState[] = [
  { name: 'events-list', url: LIST_URL, prepare: waitForEvents },
  {
    name: 'events-list-saved',
    url: LIST_URL,
    async prepare(page) {
      await waitForEvents(page);
      await changeDevice(page, { connectionType: 'offline' });
    },
  },
  { name: 'events-loading', url: LIST_URL, device: { serverScenario: 'timeout' } },
  { name: 'events-failure', url: LIST_URL, device: { serverScenario: 'serverError' } },
  { name: 'events-offline', url: LIST_URL, device: { connectionType: 'offline' } },
  // These two start offline, so that the route is installed before the first request.
  {
    name: 'events-empty',
    url: LIST_URL,
    device: { connectionType: 'offline' },
    async prepare(page, t) {
      await page.route('**/*.ics', (route) => route.fulfill({ body: EMPTY_CALENDAR }));
      await changeDevice(page, { connectionType: 'wifi' });
      await page.getByText(t('events.empty.title')).waitFor();
    },
  },
  {
    name: 'events-no-calendar',
    url: LIST_URL,
    device: { connectionType: 'offline' },
    async prepare(page, t) {
      await connectToEmptyFeed(page);
      await page.getByText(t('events.noCalendar.title')).waitFor();
    },
  },
  {
    name: 'events-subscribe-sheet',
    url: LIST_URL,
    device: { canOpenUrls: false },
    prepare: (page, t) => tapControl(page, t('events.subscribe.action')),
  },
  {
    name: 'events-subscribe-copied',
    url: LIST_URL,
    device: { canOpenUrls: false },
    async prepare(page, t) {
      await tapControl(page, t('events.subscribe.action'));
      await tapControl(page, t('events.subscribe.copy'));
    },
  },
  { name: 'events-detail', url: DETAIL_URL, prepare: waitForDetail },
  {
    name: 'events-detail-multi-day',
    url: `/events/${encodeRouteParameter('family-retreat@example.org_single')}`,
    prepare: waitForDetail,
  },
  {
    name: 'events-detail-all-day',
    url: `/events/${encodeRouteParameter('staff-training@example.org_single')}`,
    prepare: waitForDetail,
  },
  { name: 'events-add-saved', url: DETAIL_URL, prepare: addEvent },
  {
    name: 'events-add-denied',
    url: DETAIL_URL,
    device: { calendarPermission: 'denied' },
    prepare: addEvent,
  },
  {
    name: 'events-add-blocked',
    url: DETAIL_URL,
    device: { calendarPermission: 'blocked' },
    prepare: addEvent,
  },
  {
    name: 'events-add-failure',
    url: DETAIL_URL,
    async prepare(page, t) {
      await waitForDetail(page, t);
      await changeDevice(page, { isStorageFull: true });
      await addEvent(page, t);
    },
  },
];
