export const SAMPLE_RESOURCES = [];
