import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  resumeApp,
  selectTab,
  sendEvent,
  tapControl,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';

const CLOCK = /^(Until Sam is home|Welcome home)/;

function getClock() {
  return screen.getByRole('button', { name: CLOCK });
}

test('without dates, the card leads to Clock settings', async () => {
  await launchApp({ deployment: null });

  await tapControl(/Set your dates/);

  expect(screen.getByRole('heading', { name: 'Clock settings' })).toBeVisible();
});

test('a long press opens Clock settings', async () => {
  await launchApp();

  await sendEvent(getClock(), 'longPress');

  expect(screen.getByRole('heading', { name: 'Clock settings' })).toBeVisible();
});

test.each([
  ['before departure', { startDay: 12 }, 'Leaves in 12 days'],
  ['with only a start date', { returnDay: null, clockMode: 'sinceStart' }, 'Add a return date'],
  ['on the day of return', { returnDay: 0 }, 'Today'],
  ['after the return', { returnDay: -3 }, 'Welcome home'],
  ['during Reunion', { returnDay: -3 }, 'Not home yet?'],
])('%s (%j) the card shows "%s"', async (_description, deployment, expectedText) => {
  await launchApp({ now: '2025-04-01T08:00', deployment });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('with only a return date the bar is hidden', async () => {
  await launchApp({ deployment: { startDay: null } });

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('French uses its own number format', async () => {
  await launchApp({ device: { languageCodes: ['es', 'fr'] } });

  expect(screen.getByText('51,9 %')).toBeVisible();
});

test('a mode that cannot be stored is reported', async () => {
  const phone = await launchApp();
  await changeDevice(phone, { isStorageFull: true });

  await tapControl(CLOCK);

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
});

describe('resuming two days after leaving at 31 days', () => {
  beforeEach(async () => {
    const feed = buildFeed({ tips: [buildTip({ stage: 'preReunion' })] });
    await resumeApp(await launchApp({ feed, deployment: { returnDay: 31 } }), '2025-04-03T12:00');
  });

  test('shows 29 days', () => {
    expect(getClock()).toHaveAccessibleName(/29 days to go/);
  });

  test('shows Pre-reunion', () => {
    expect(screen.getByText('Pre-reunion')).toBeVisible();
  });

  test('marks the unread tips of Pre-reunion', () => {
    expect(screen.getByLabelText('Tips, 1 unread')).toBeVisible();
  });
});

test('the countdown follows a clock that moved backwards', async () => {
  const phone = await launchApp();

  await resumeApp(phone, '2025-03-30T12:00');

  expect(getClock()).toHaveAccessibleName(/89 days to go/);
});

describe('a tick', () => {
  test('changes the day count at midnight', async () => {
    await launchApp({ now: '2025-04-01T23:59:30' });

    await advanceTime(30_000);

    expect(getClock()).toHaveAccessibleName(/86 days to go/);
  });

  test('comes every second in dhm mode', async () => {
    await launchApp({ deployment: { clockMode: 'dhm' } });

    await advanceTime(3000);

    expect(screen.getByText('57', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('re-renders nothing outside the card', async () => {
    await launchApp({ deployment: { clockMode: 'dhm' } });
    // A re-render gives a host element a new props object.
    const tileProps = screen.getByText('Offices').props;

    await advanceTime(1000);

    expect(screen.getByText('Offices').props).toBe(tileProps);
  });

  test('does not come while another tab is visible', async () => {
    const phone = await launchApp({ deployment: { clockMode: 'dhm' } });
    await selectTab('Tips');
    const getNow = jest.spyOn(phone.adapters.system, 'getNow');

    await advanceTime(5000);

    expect(getNow).not.toHaveBeenCalled();
  });
});
