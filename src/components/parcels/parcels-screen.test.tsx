import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  doubleTapControl,
  launchApp,
  pickDate,
  resumeApp,
  sendEvent,
  tapControl,
  typeText,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { buildFeed } from '@tests/support/build-feed';
import { listActivities } from '@tests/support/test-phone';

const FULL_LOG = { url: '/parcels', recordScale: 1 };
const SENT_PARCEL = /^Coffee, socks and drawings/;

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('How to send', () => {
  const feed = buildFeed({
    parcelSections: [
      { id: 'cost', heading: 'Cost', body: 'It is free.', order: 2 },
      { id: 'packing', heading: 'Packing', body: 'Use a strong box.', order: 1 },
    ],
    mailingDeadlines: [{ id: 'spring', title: 'For Easter', date: '2025-04-03' }],
  });

  test('lists the sections by their order', async () => {
    await launchApp({ url: '/parcels', feed });

    expect(listHeadings()).toEqual(['Parcels', 'Packing', 'Cost']);
  });

  test.each(['cost', 'missing'])(
    'opens for section=%s although the log has entries',
    async (sectionId) => {
      await launchApp({ url: `/parcels?section=${sectionId}`, feed, recordScale: 1 });

      expect(screen.getByText('It is free.')).toBeVisible();
    },
  );

  test('shows a deadline through its last day', async () => {
    await launchApp({ url: '/parcels', feed, now: '2025-04-03T23:30' });

    expect(screen.getByText('For Easter · Last day')).toBeVisible();
  });

  test('removes a deadline that passed in the background', async () => {
    const phone = await launchApp({ url: '/parcels', feed });

    await resumeApp(phone, '2025-04-04T00:05');

    expect(screen.queryByText('Mail by April 3')).toBeNull();
  });

  test('links to Contact when the feed has no sections', async () => {
    await launchApp({ url: '/parcels', feed: buildFeed() });

    await tapControl('Ask your centre');

    expect(screen.getByRole('heading', { name: 'Contact' })).toBeVisible();
  });
});

describe('My parcels', () => {
  test('shows the days since sending', async () => {
    await launchApp(FULL_LOG);

    expect(screen.getByText('Sent 9 days ago · 2.5 kg')).toBeVisible();
  });

  test('marks a parcel as received with one tap', async () => {
    await launchApp(FULL_LOG);

    await tapControl(/^Mark as received/);

    expect(screen.getByRole('button', { name: /^Coffee.*Received$/ })).toBeVisible();
  });

  test.each([
    [150, 1],
    [500, 0],
  ])('two taps %d ms apart leave %d of 2 parcels in transit', async (delayMs, expectedCount) => {
    await launchApp({ url: '/parcels', recordScale: 2 });
    await sendEvent(screen.getAllByText('Mark as received')[0], 'press');
    await advanceTime(delayMs);

    await tapControl(/^Mark as received/);

    expect(screen.queryAllByText('Mark as received')).toHaveLength(expectedCount);
  });

  test('undo restores the previous status', async () => {
    await launchApp(FULL_LOG);
    await tapControl(/^Holiday box/);
    await tapControl('Lost', 'radio');

    await tapControl('Undo');

    expect(screen.getByRole('button', { name: /^Holiday box.*Received$/ })).toBeVisible();
  });

  test('reports a failed status change', async () => {
    await changeDevice(await launchApp(FULL_LOG), { isStorageFull: true });

    await tapControl(/^Mark as received/);

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  });

  test('copies the tracking number', async () => {
    const phone = await launchApp(FULL_LOG);
    await tapControl(SENT_PARCEL);

    await tapControl(/Copy tracking number/);

    expect(listActivities(phone, 'copyText')).toEqual(['0000 7302 1184 9921']);
  });

  test('deleting the last parcel in transit removes its group', async () => {
    await launchApp(FULL_LOG);
    await tapControl(SENT_PARCEL);

    await tapControl('Delete');

    expect(listHeadings()).toEqual(['Parcels', 'Earlier']);
  });

  test('undo restores a deleted parcel', async () => {
    await launchApp(FULL_LOG);
    await tapControl(SENT_PARCEL);
    await tapControl('Delete');

    await tapControl('Undo');

    expect(screen.getByRole('button', { name: SENT_PARCEL })).toBeVisible();
  });

  test('mounts fewer than 40 rows of 500 parcels', async () => {
    await launchApp({ url: '/parcels', recordScale: 100 });

    expect(screen.getAllByText(/^(Sent|Received|Lost)$/).length).toBeLessThan(40);
  });
});

describe('parcel form', () => {
  async function fillNewParcel(contents = 'Socks') {
    const phone = await launchApp({ url: '/parcels' });
    await tapControl('Log a parcel');
    await typeText('Contents', contents);
    return phone;
  }

  test('a saved parcel appears in the log', async () => {
    await fillNewParcel(`📦 Sam's <b>"box"</b>`);
    await typeText('Weight in kg (optional)', '2,5');
    await pickDate('Date sent', '2025-03-31');

    await tapControl('Save');

    expect(
      screen.getByLabelText(`📦 Sam's <b>"box"</b>, Sent yesterday · 2.5 kg, Sent`),
    ).toBeVisible();
  });

  test('a double tap on Save creates one entry', async () => {
    await fillNewParcel();

    await doubleTapControl('Save');

    expect(screen.getAllByText('Socks')).toHaveLength(1);
  });

  test('an out-of-range weight shows the range', async () => {
    await fillNewParcel();
    await typeText('Weight in kg (optional)', '31');

    await tapControl('Save');

    expect(screen.getByText('Enter a weight between 0.1 and 30 kg')).toBeVisible();
  });

  test('a failed write shows a message and keeps the input', async () => {
    await changeDevice(await fillNewParcel(), { isStorageFull: true });

    await tapControl('Save');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Contents')).toHaveDisplayValue('Socks');
  });

  test('leaving with unsaved changes asks for confirmation', async () => {
    await fillNewParcel();

    await tapControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('an edit in French keeps the decimal weight', async () => {
    await launchApp({ ...FULL_LOG, device: { languageCodes: ['fr'] } });
    await tapControl(SENT_PARCEL);
    await tapControl('Modifier le colis');
    await pickDate('Date d’envoi', '2025-04-01');

    await tapControl('Enregistrer');

    expect(screen.getByText('Envoyé aujourd’hui · 2,5 kg')).toBeVisible();
  });

  test('a link to a missing parcel shows the not-found screen', async () => {
    await launchApp({ url: '/parcels/missing' });

    expect(screen.getByText('We can’t find that page')).toBeVisible();
  });
});
