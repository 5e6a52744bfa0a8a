import type { ScreenState } from './screen-state';

export const CHECKLIST_STATES: ScreenState[] = [];
