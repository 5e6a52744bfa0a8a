import type { ScreenState } from './screen-state';

export const RESOURCE_STATES: ScreenState[] = [];
