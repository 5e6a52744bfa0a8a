import type { ParseKeys } from 'i18next';

/**
 * A form schema reports translation keys as its messages, and the field translates them. Zod
 * accepts any string, so this function is what has the compiler check `key`.
 */
export function toErrorKey(key: ParseKeys): string {
  return key;
}
