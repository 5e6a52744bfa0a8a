import type { HelpLine } from '../content/item-schemas';

const FAMILY_LINE_ID = 'family-information-line';
const DEFAULT_FAMILY_LINE_PHONE = '1-800-866-4546';

/** Returns the Family Information Line's number, also when a feed's `helpLines` omit that line. */
export function getFamilyLinePhone(helpLines: readonly HelpLine[]): string {
  return helpLines.find(({ id }) => id === FAMILY_LINE_ID)?.phone ?? DEFAULT_FAMILY_LINE_PHONE;
}
