import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, tapControl } from '@tests/support/app-driver';
import { chooseMenuAction, launchChecklist } from '@tests/support/checklist-fixture';
import { launchEvents } from '@tests/support/event-fixture';

const NOT_FOUND_TITLE = 'We can’t find that page';
const SPECIAL_ID = encodeURIComponent(`🎁"Sam's"<b>~d83c`);

test.each([
  '/checklists/',
  '/checklists/templates/',
  '/events/',
  '/offices/',
  '/parcels/',
  '/pdf?id=',
  '/tips/',
])('%s with emoji, quotes and markup as the id shows the not-found screen', async (prefix) => {
  await launchEvents({ url: prefix + SPECIAL_ID });

  expect(screen.getByText(NOT_FOUND_TITLE)).toBeVisible();
});

test.each(['/tips/100%', '/tips/constructor', '/pdf'])(
  '%s shows the not-found screen',
  async (url) => {
    await launchApp({ url });

    expect(screen.getByText(NOT_FOUND_TITLE)).toBeVisible();
  },
);

test('a missing item of a stored checklist shows the not-found screen', async () => {
  const { phone, url } = await launchChecklist();

  await restartApp(phone, `${url}/items/missing`);

  expect(screen.getByText(NOT_FOUND_TITLE)).toBeVisible();
});

test('the link to a deleted checklist leads to Home', async () => {
  const { phone, url } = await launchChecklist();
  await chooseMenuAction('Delete checklist');
  await restartApp(phone, url);

  await tapControl('Go to Home');

  expect(screen.getByText('Until Sam is home')).toBeVisible();
});

test('a missing parcel section opens the guide', async () => {
  await launchApp({ url: '/parcels?section=missing', recordScale: 1 });

  expect(screen.getByRole('heading', { name: 'Addressing a parcel' })).toBeVisible();
});

test('an unknown role in onboarding is stored as family', async () => {
  const phone = await launchApp({ url: '/onboarding/dates?role=unknown', isFreshInstall: true });

  await tapControl('Save');

  expect(await phone.database.getRows('SELECT role FROM deployment')).toEqual([{ role: 'family' }]);
});
