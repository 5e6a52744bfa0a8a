import { CHECKLIST_STATES } from './checklists';
import { CONTACT_STATES } from './contact';
import { EVENT_STATES } from './events';
import { HOME_STATES } from './home';
import { OFFICE_STATES } from './offices';
import { PARCEL_STATES } from './parcels';
import { RESOURCE_STATES } from './resources';
import { SEARCH_STATES } from './search';
import { SETTINGS_STATES } from './settings';
import { TIP_STATES } from './tips';

export const ALL_STATES = [
  ...HOME_STATES,
  ...TIP_STATES,
  ...CHECKLIST_STATES,
  ...PARCEL_STATES,
  ...OFFICE_STATES,
  ...CONTACT_STATES,
  ...RESOURCE_STATES,
  ...EVENT_STATES,
  ...SETTINGS_STATES,
  ...SEARCH_STATES,
];
