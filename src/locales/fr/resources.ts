import type { resources as english } from '../en/resources';

export const resources: typeof english = {};
