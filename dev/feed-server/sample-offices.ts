export const SAMPLE_OFFICES = [];
