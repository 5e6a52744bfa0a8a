import type { english } from './en';
import { about } from './fr/about';
import { checklists } from './fr/checklists';
import { clock } from './fr/clock';
import { common } from './fr/common';
import { contact } from './fr/contact';
import { events } from './fr/events';
import { help } from './fr/help';
import { home } from './fr/home';
import { more } from './fr/more';
import { offices } from './fr/offices';
import { onboarding } from './fr/onboarding';
import { parcels } from './fr/parcels';
import { reminders } from './fr/reminders';
import { resources } from './fr/resources';
import { search } from './fr/search';
import { settings } from './fr/settings';
import { tips } from './fr/tips';

export const french: typeof english = {
  about,
  checklists,
  clock,
  common,
  contact,
  events,
  help,
  home,
  more,
  offices,
  onboarding,
  parcels,
  reminders,
  resources,
  search,
  settings,
  tips,
};
