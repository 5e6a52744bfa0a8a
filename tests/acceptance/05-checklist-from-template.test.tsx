import { fireEvent, screen } from '@testing-library/react-native';
import {
  changeDevice,
  launchApp,
  resumeApp,
  tapControl,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { buildFeed, FEED_URL } from '@tests/support/build-feed';
import { listItemTexts, openNewChecklist, swipeRow } from '@tests/support/checklist-driver';

async function copyTemplate() {
  await openNewChecklist();
  await tapControl('Pre-deployment essentials');
  await tapControl('Use this checklist');
}

async function createEditedCopy() {
  await launchApp({ url: '/checklists' });
  await copyTemplate();
  await tapControl('Update wills', 'checkbox');
  await tapControl('Check passport expiry dates', 'checkbox');
  await swipeRow('Set aside a day together');
}

function buildTemplateFeed(version: number, items: string[]) {
  return buildFeed({ version, templates: [{ id: 'parcel', stage: 'mid', name: 'Parcel', items }] });
}

test('a copy with 2 items checked and 1 deleted shows its counts in the list', async () => {
  await createEditedCopy();

  await tapControl('Back');

  expect(screen.getByLabelText('Pre-deployment essentials, 2 of 11 done')).toBeVisible();
});

test('a second copy has every item of the template, unchecked', async () => {
  await createEditedCopy();
  await tapControl('Back');

  await copyTemplate();

  expect(screen.getByText('0 of 12 done')).toBeVisible();
});

test('a newer feed does not alter a copy', async () => {
  const phone = await launchApp({ url: '/checklists', feed: buildTemplateFeed(1, ['Buy tape']) });
  await tapControl(/^Parcel/);
  await tapControl('Use this checklist');

  phone.adapters.httpClient.setResponse(
    FEED_URL,
    JSON.stringify(buildTemplateFeed(2, ['Find a box'])),
  );
  await resumeApp(phone, '2025-04-03T12:00');

  expect(listItemTexts()).toEqual(['Buy tape']);
});

test('the empty state suggests only the templates of the current stage', async () => {
  await launchApp({ url: '/checklists' });

  expect(screen.getByText('Sending a parcel')).toBeVisible();
  expect(screen.queryByText('Pre-deployment essentials')).toBeNull();
});

test('a double tap creates one copy', async () => {
  const phone = await launchApp({ url: '/checklists/templates/pre-deployment' });

  fireEvent.press(screen.getByRole('button', { name: 'Use this checklist' }));
  await tapControl('Use this checklist');

  expect(await phone.database.getRows('SELECT id FROM checklists')).toHaveLength(1);
});

test('a failed copy shows a message', async () => {
  const phone = await launchApp({ url: '/checklists/templates/pre-deployment' });
  await changeDevice(phone, { isStorageFull: true });

  await tapControl('Use this checklist');

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
});
