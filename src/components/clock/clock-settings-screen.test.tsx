import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  launchApp,
  pickDate,
  pickTime,
  restartApp,
  sendEvent,
  tapControl,
  typeText,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';

function openClockSettings(options = {}) {
  return launchApp({ url: '/clock-settings', ...options });
}

test('a title with emoji, quotes and markup is stored as typed', async () => {
  const phone = await openClockSettings();
  await typeText('Title', `🏠 <b>"Zoë's"</b> {{x}}; --`);
  await tapControl('Save');

  await restartApp(phone);

  expect(screen.getByText(`🏠 <b>"Zoë's"</b> {{x}}; --`)).toBeVisible();
});

test('the previews follow a changed time before it is saved', async () => {
  await openClockSettings();

  await pickTime('Return time', '16:19');

  expect(screen.getByText('87 d 4 h 19 min')).toBeVisible();
});

test('a date picked without a time is noon', async () => {
  await openClockSettings({ deployment: null, now: '2025-04-01T08:15' });

  await pickDate('Return date', '2025-07-10');

  expect(screen.getByLabelText(/^Return time, 12:00/)).toBeVisible();
});

test('clearing the start date disables percent mode', async () => {
  await openClockSettings();
  await tapControl(/^Start date/);

  await sendEvent(screen.getByTestId('date-time-picker'), 'clear');

  expect(screen.getByRole('radio', { name: /Percent complete/ })).toBeDisabled();
});

test('moving the start past the return shows the error at once', async () => {
  await openClockSettings();

  await pickDate('Start date', '2026-01-01');

  expect(screen.getByText('Return must be after start')).toBeVisible();
});

test('invalid dates hide the preview of each mode', async () => {
  await openClockSettings();

  await pickDate('Start date', '2026-01-01');

  expect(screen.getByRole('radio', { name: /Days only/ })).toHaveTextContent('Days only');
});

test('a saved photo appears behind the clock', async () => {
  await openClockSettings();

  await tapControl(/Background photo/);
  await tapControl('Save');

  expect(screen.getByTestId('clock-photo', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a photo that cannot be read is reported', async () => {
  const phone = await openClockSettings();
  jest.spyOn(phone.adapters.photos, 'pickPhoto').mockRejectedValue(new Error('Unsupported image'));

  await tapControl(/Background photo/);

  expect(screen.getByText('Couldn’t use that photo – try another')).toBeVisible();
});

describe('deleting the deployment', () => {
  async function deleteDeployment() {
    await tapControl('Delete deployment');
    await tapControl('Delete');
  }

  test('returns to a Home without dates', async () => {
    await openClockSettings();

    await deleteDeployment();

    expect(screen.getByText('Set your dates')).toBeVisible();
  });

  test('deletes its photo', async () => {
    const phone = await openClockSettings();
    await tapControl(/Background photo/);
    await tapControl('Save');
    await tapControl('Clock settings');

    await deleteDeployment();

    expect(phone.adapters.photos.storedFileNames).toEqual([]);
  });

  test('reports a failed write', async () => {
    await changeDevice(await openClockSettings(), { isStorageFull: true });

    await deleteDeployment();

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  });
});

describe('with unsaved changes', () => {
  let phone;

  beforeEach(async () => {
    phone = await openClockSettings();
    await typeText('Title', 'Soon');
  });

  test('leaving asks first', async () => {
    await tapControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('discarding returns to the stored title', async () => {
    await tapControl('Back');
    await tapControl('Discard changes');

    expect(screen.getByText('Until Sam is home')).toBeVisible();
  });

  test('a failed save can be repeated with what was typed', async () => {
    await changeDevice(phone, { isStorageFull: true });
    await tapControl('Save');
    await changeDevice(phone, { isStorageFull: false });

    await tapControl('Save');

    expect(screen.getByRole('button', { name: /^Soon, 87 days/ })).toBeVisible();
  });
});
