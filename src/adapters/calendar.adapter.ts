import { requestCalendarPermissions } from 'expo-calendar';
import { CalendarDialogResultActions, createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { getPlatformDates } from '@/domain/event-draft';
import type { CalendarAdapter } from '@/types/calendar';

const IS_WRITE_ONLY = true;

export function createCalendarAdapter(): CalendarAdapter {
  return {
    async addEvent(draft) {
      const { granted, canAskAgain } = await requestCalendarPermissions(IS_WRITE_ONLY);
      if (!granted) return { status: 'denied', canAskAgain };

      const { title, location, notes, allDay } = draft;
      // `addEventWithForm` needs a calendar object, and Android has no default calendar.
      const { action } = await createEventInCalendarAsync(
        { title, location, notes, allDay, ...getPlatformDates(draft, Platform.OS) },
        // With a new Android task, the promise resolves while the form is still opening.
        { startNewActivityTask: false },
      );
      return { status: action === CalendarDialogResultActions.saved ? 'saved' : 'closed' };
    },
  };
}
