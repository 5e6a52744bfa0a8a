import type { contact as english } from '../en/contact';

export const contact: typeof english = {};
