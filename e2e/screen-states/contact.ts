import type { ScreenState } from './screen-state';

export const CONTACT_STATES: ScreenState[] = [];
