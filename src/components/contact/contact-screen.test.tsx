import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  doubleTapControl,
  launchApp,
  restartApp,
  tapControl,
  typeText,
} from '@tests/support/app-driver';
import { buildFeed } from '@tests/support/build-feed';
import { listActivities } from '@tests/support/test-phone';

const MESSAGE = `📦 Sam's "box" <b>{{count}}</b>`;
const SEND_LABEL = 'Send with mail app';
const REPLY_LABEL = 'Reply address (optional)';

async function writeMessage(device = {}) {
  const phone = await launchApp({ url: '/contact' });
  await changeDevice(phone, device);
  await typeText('Message', MESSAGE);
  return phone;
}

test.each([
  ['To: Family Information Line', undefined],
  ['To: Your support centre', buildFeed()],
  ['To: Harbour Centre', buildFeed({ contactName: 'Harbour Centre' })],
])('names the recipient: "%s"', async (expectedText, feed) => {
  await launchApp({ url: '/contact', feed });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the counter excludes surrounding whitespace', async () => {
  await launchApp({ url: '/contact' });

  await typeText('Message', ' Hello ');

  expect(screen.getByText('5 of 2,000 characters')).toBeVisible();
});

test('an empty message shows an error and opens no composer', async () => {
  const phone = await launchApp({ url: '/contact' });

  await tapControl(SEND_LABEL);

  expect(screen.getByText('Write a message')).toBeVisible();
  expect(listActivities(phone, 'composeMail')).toEqual([]);
});

test('the composer receives the topic, the message and the reply address only', async () => {
  const phone = await writeMessage();
  await tapControl('Comment', 'radio');
  await typeText(REPLY_LABEL, ' alex@family.example ');

  await tapControl(SEND_LABEL);

  expect(listActivities(phone, 'composeMail')).toEqual([
    `To: FIL-LIF@cfmws.com\nSubject: Comment (Porchlight)\n\n${MESSAGE}\n\nPlease reply to: alex@family.example`,
  ]);
});

test('a double tap opens one composer', async () => {
  const phone = await writeMessage();

  await doubleTapControl(SEND_LABEL);

  expect(listActivities(phone, 'composeMail')).toHaveLength(1);
});

test('the draft survives process termination while the composer is open', async () => {
  const phone = await writeMessage();
  jest.spyOn(phone.adapters.mail, 'openComposer').mockReturnValue(new Promise(() => undefined));
  await tapControl('Help', 'radio');
  await typeText(REPLY_LABEL, 'alex@family.example');
  await tapControl(SEND_LABEL);

  await restartApp(phone, '/contact');

  expect(screen.getByRole('radio', { name: 'Help' })).toBeChecked();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('alex@family.example');
});

test('confirming that the mail was sent clears the stored draft', async () => {
  const phone = await writeMessage();
  await tapControl(SEND_LABEL);

  await tapControl('I sent it – clear draft');
  await restartApp(phone, '/contact');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a cancelled composer opens no sheet', async () => {
  const phone = await writeMessage();
  jest.spyOn(phone.adapters.mail, 'openComposer').mockResolvedValue('cancelled');

  await tapControl(SEND_LABEL);

  expect(screen.queryByRole('button', { name: 'Copy address' })).toBeNull();
});

test('a composer error offers the fallback actions', async () => {
  const phone = await writeMessage();
  jest.spyOn(phone.adapters.mail, 'openComposer').mockRejectedValue(new Error('No activity found'));

  await tapControl(SEND_LABEL);

  expect(screen.getByText('No mail app available')).toBeVisible();
});

test('clearing empties the form after confirmation', async () => {
  await writeMessage();
  await tapControl('Clear draft');

  await tapControl('Clear');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('the draft is restored when the screen is reopened', async () => {
  await writeMessage();

  await tapControl('Back');
  await tapControl('Contact');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('the help topic links to Help now', async () => {
  await launchApp({ url: '/contact' });
  await tapControl('Help', 'radio');

  await tapControl('Help now');

  expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
});

describe('with full storage', () => {
  test('the failed write is reported', async () => {
    await writeMessage({ isStorageFull: true });

    expect(screen.getByText('Couldn’t save your draft. You can still send it.')).toBeVisible();
  });

  test('the composer still opens', async () => {
    const phone = await writeMessage({ isStorageFull: true });

    await tapControl(SEND_LABEL);

    expect(listActivities(phone, 'composeMail')).toHaveLength(1);
  });

  test('leaving asks for confirmation', async () => {
    await writeMessage({ isStorageFull: true });

    await tapControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('clearing keeps the message', async () => {
    await writeMessage({ isStorageFull: true });
    await tapControl('Clear draft');

    await tapControl('Clear');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });
});
