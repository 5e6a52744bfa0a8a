import type { checklists as english } from '../en/checklists';

export const checklists: typeof english = {};
