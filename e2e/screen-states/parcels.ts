import type { ScreenState } from './screen-state';

export const PARCEL_STATES: ScreenState[] = [];
