import { launchApp, tapControl } from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';
import { buildResource } from '@tests/support/build-resource';

export const CHECKLIST = /^Around the house/;
export const CHECKLIST_MENU = [CHECKLIST, 'More actions'];
export const ITEM_FORM = [CHECKLIST, 'Edit Fix the back gate'];
export const ITEM_MENU = [CHECKLIST, 'Move or delete Fix the back gate'];
export const PARCEL = /^Holiday box/;
export const SAVED_PDF_REMOVAL = [/^Family guide/, 'Back', 'Remove download, Family guide'];

/** Opens `url` on a phone with the sample records, one tip and one PDF resource. */
export function launchWithRecords(url: string, options = {}) {
  const feed = buildFeed({ tips: [buildTip()], resources: [buildResource()] });
  return launchApp({ url, feed, recordScale: 1, ...options });
}

export async function tapControls(names: (string | RegExp)[]) {
  for (const name of names) await tapControl(name);
}
