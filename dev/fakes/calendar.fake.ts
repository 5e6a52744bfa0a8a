import type { CalendarAdapter } from '@/types/calendar';

import { assertStorageAvailable, recordActivity, type SimulatedDevice } from './simulated-device';

export function createFakeCalendar(device: SimulatedDevice): CalendarAdapter {
  return {
    async addEvent({ title, startsAt, endsAt, location, notes }) {
      const { calendarPermission } = device.getState();
      if (calendarPermission !== 'granted') {
        return { status: 'denied', canAskAgain: calendarPermission === 'denied' };
      }
      assertStorageAvailable(device);
      const lines = [title, `${startsAt} – ${endsAt}`, location, notes];
      recordActivity(device, 'addCalendarEvent', lines.filter(Boolean).join('\n'));
      return { status: 'saved' };
    },
  };
}
