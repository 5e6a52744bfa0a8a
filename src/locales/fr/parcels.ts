import type { parcels as english } from '../en/parcels';

export const parcels: typeof english = {};
