export type OfficeMapAdapter = object;
