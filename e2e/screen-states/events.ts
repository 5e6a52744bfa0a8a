import type { ScreenState } from './screen-state';

export const EVENT_STATES: ScreenState[] = [];
