import type { ScreenState } from './screen-state';

export const SEARCH_STATES: ScreenState[] = [];
