import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, resumeApp, tapControl, typeText } from '@tests/support/app-driver';
import { launchEvents } from '@tests/support/event-fixture';

import { CHECKLIST, launchWithRecords, tapControls } from './stress-driver';

// The tests start on April 1, 2025. The sample deployment starts on December 28, 2024.
const EARLIER_TIME = '2025-03-01T12:00';
const PARCEL_SENT_MARCH_23 = /^Coffee, socks and drawings/;

describe('after the clock moves backwards', () => {
  test('to before the start, the stage is Pre-deployment', async () => {
    const phone = await launchApp();

    await resumeApp(phone, '2024-12-01T12:00');

    expect(screen.getByText('Pre-deployment')).toBeVisible();
  });

  test('to before the return, the countdown replaces "Welcome home"', async () => {
    const phone = await launchApp({ deployment: { returnDay: -1 } });

    await resumeApp(phone, EARLIER_TIME);

    expect(screen.getByRole('button', { name: /^Until Sam is home, 30 days/ })).toBeVisible();
  });

  test('an item is no longer overdue', async () => {
    const phone = await launchWithRecords('/checklists');
    await tapControl(CHECKLIST);

    await resumeApp(phone, EARLIER_TIME);

    expect(screen.getByText('Due March 30')).toBeVisible();
  });

  test('a new checklist is listed first after a restart', async () => {
    const phone = await launchWithRecords('/checklists');
    await resumeApp(phone, EARLIER_TIME);
    await tapControls(['New checklist', /^Blank checklist/]);
    await typeText('Name', 'Errands');
    await tapControl('Create checklist');

    await restartApp(phone, '/checklists');

    const [firstRow] = screen.getAllByText(/^(Errands|Around the house)$/);
    expect(firstRow).toHaveTextContent('Errands');
  });

  test('a parcel that was sent later shows no negative age', async () => {
    const phone = await launchWithRecords('/parcels');

    await resumeApp(phone, EARLIER_TIME);

    expect(screen.getByRole('button', { name: /^Coffee.*Sent today/ })).toBeVisible();
  });

  test('a parcel that was sent later can be edited', async () => {
    const phone = await launchWithRecords('/parcels');
    await resumeApp(phone, EARLIER_TIME);
    await tapControls([PARCEL_SENT_MARCH_23, 'Edit parcel']);
    await typeText('Contents', 'Tea');

    await tapControl('Save');

    expect(screen.getByRole('button', { name: /^Tea,/ })).toBeVisible();
  });

  test('an event that had ended is listed again', async () => {
    const phone = await launchEvents({ now: '2025-06-01T12:00' });

    await resumeApp(phone, EARLIER_TIME);

    expect(screen.getByText('Potluck')).toBeVisible();
  });

  test('the reminder of a due date that had passed is scheduled again', async () => {
    const phone = await launchWithRecords('/', { preferences: { pushEnabled: true } });

    await resumeApp(phone, EARLIER_TIME);

    expect(phone.adapters.pushService.datedReminders).toContainEqual(
      expect.objectContaining({ firesAt: new Date('2025-03-30T19:00') }),
    );
  });
});
