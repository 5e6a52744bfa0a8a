import type { ScreenState } from './screen-state';

export const SEARCH_STATES: ScreenState[] = [
  { name: 'search-empty', url: '/search' },
  {
    name: 'search-results',
    url: '/search',
    recordScale: 1,
    prepare: (page) => page.getByRole('textbox').fill('famil'),
  },
  {
    name: 'search-no-results',
    url: '/search',
    prepare: (page) => page.getByRole('textbox').fill('zeppelin'),
  },
];
