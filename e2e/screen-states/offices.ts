import type { ScreenState } from './screen-state';

export const OFFICE_STATES: ScreenState[] = [];
