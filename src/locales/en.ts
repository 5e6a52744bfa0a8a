import { about } from './en/about';
import { checklists } from './en/checklists';
import { clock } from './en/clock';
import { common } from './en/common';
import { contact } from './en/contact';
import { events } from './en/events';
import { help } from './en/help';
import { home } from './en/home';
import { more } from './en/more';
import { offices } from './en/offices';
import { onboarding } from './en/onboarding';
import { parcels } from './en/parcels';
import { reminders } from './en/reminders';
import { resources } from './en/resources';
import { search } from './en/search';
import { settings } from './en/settings';
import { tips } from './en/tips';

export const english = {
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
