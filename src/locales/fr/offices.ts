import type { offices as english } from '../en/offices';

export const offices: typeof english = {};
