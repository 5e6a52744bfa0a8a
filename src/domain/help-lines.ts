// These two lines are part of the app, so that no feed can remove them.
export const EMERGENCY_NUMBER = '911';
export const SUICIDE_CRISIS_NUMBER = '9-8-8';
