export const parcels = {};
