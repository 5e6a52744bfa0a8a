import type { ScreenState } from './screen-state';

export const SETTINGS_STATES: ScreenState[] = [];
