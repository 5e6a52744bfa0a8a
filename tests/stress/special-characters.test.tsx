import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, tapControl, typeText } from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';
import { launchChecklist } from '@tests/support/checklist-fixture';

import { CHECKLIST_MENU, launchWithRecords, PARCEL, tapControls } from './stress-driver';

// Short enough for every field.
const SPECIAL_TEXT = `🎁 "Zoë's" <b>{{x}}</b> $t(x) 5%;--`;
const PARCEL_FORM = [PARCEL, 'Edit parcel'];

describe('emoji, quotes and markup', () => {
  test('in a renamed checklist survive a restart', async () => {
    const phone = await launchWithRecords('/checklists');
    await tapControls([...CHECKLIST_MENU, 'Rename']);
    await typeText('Name', SPECIAL_TEXT);
    await tapControl('Save');

    await restartApp(phone, '/checklists');

    expect(screen.getByText(SPECIAL_TEXT)).toBeVisible();
  });

  test('in a tracking number survive a restart', async () => {
    const phone = await launchWithRecords('/parcels');
    await tapControls(PARCEL_FORM);
    await typeText('Tracking number (optional)', SPECIAL_TEXT);
    await tapControl('Save');

    await restartApp(phone, '/parcels');

    await tapControl(PARCEL);
    expect(screen.getByText(SPECIAL_TEXT)).toBeVisible();
  });

  test('in a weight show the valid range', async () => {
    await launchWithRecords('/parcels');
    await tapControls(PARCEL_FORM);
    await typeText('Weight in kg (optional)', `2${SPECIAL_TEXT}`);

    await tapControl('Save');

    expect(screen.getByText('Enter a weight between 0.1 and 30 kg')).toBeVisible();
  });

  test('in a reply address survive a restart as a draft', async () => {
    const phone = await launchApp({ url: '/contact' });
    await typeText('Reply address (optional)', SPECIAL_TEXT);

    await restartApp(phone, '/contact');

    expect(screen.getByLabelText('Reply address (optional)')).toHaveDisplayValue(SPECIAL_TEXT);
  });

  test('in a query find the item that contains them', async () => {
    const { phone } = await launchChecklist([SPECIAL_TEXT, 'Milk']);
    await restartApp(phone, '/search');

    await typeText('Search Porchlight', SPECIAL_TEXT);

    expect(screen.getByText(SPECIAL_TEXT)).toBeVisible();
  });

  test.each(['title', 'summary', 'body'])(
    'in the %s of a tip are plain text',
    async (fieldName) => {
      const feed = buildFeed({ tips: [buildTip({ [fieldName]: SPECIAL_TEXT })] });

      await launchApp({ url: '/tips/tip-1', feed });

      expect(screen.getByText(SPECIAL_TEXT)).toBeVisible();
    },
  );
});
