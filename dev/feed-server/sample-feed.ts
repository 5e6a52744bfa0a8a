import { addDays } from 'date-fns/addDays';

import type { ContentFeed } from '@/domain/content/content-feed';
import { toLocalDate } from '@/domain/local-date';

import { SAMPLE_OFFICES } from './sample-offices';
import { SAMPLE_RESOURCES } from './sample-resources';

/** Adds fictional offices, resources, a deadline and a calendar to the centre's `feed`. */
export function addSampleContent(feed: ContentFeed, now: Date): ContentFeed {
  const sampleDeadline = {
    id: 'sample-deadline',
    title: 'For the next supply flight',
    date: toLocalDate(addDays(now, 12)),
    translations: { fr: { title: 'Pour le prochain vol de ravitaillement' } },
  };

  return {
    ...feed,
    calendarFeedUrl: feed.calendarFeedUrl ?? './sample-calendar.ics',
    offices: [...SAMPLE_OFFICES, ...feed.offices],
    resources: [...SAMPLE_RESOURCES, ...feed.resources],
    mailingDeadlines: [...feed.mailingDeadlines, sampleDeadline],
  };
}
