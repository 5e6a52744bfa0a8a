import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  doubleTapControl,
  launchApp,
  launchAppOn,
  sendEvent,
  tapControl,
  typeText,
} from '@tests/support/app-driver';
import { buildFeed } from '@tests/support/build-feed';
import { buildOffice, OFFICE_FEED } from '@tests/support/build-office';
import { listOfficeLabels, queryMap } from '@tests/support/office-driver';
import { createTestPhone, listActivities } from '@tests/support/test-phone';
import { Platform } from 'react-native';

const NO_MATCH_MESSAGE = 'No office matches – clear the filter';
const FORMAT_HINT = 'Postal codes look like K7L 1A1';
const FAMILY_LINE_URL = /^tel:\+?18008664546$/;
const options = { feed: OFFICE_FEED, url: '/offices' };

describe('postal filter', () => {
  test('shows the message and the nearest offices when nothing matches', async () => {
    await launchApp(options);

    await typeText('Postal code', 'k7l');

    expect(screen.getByText(NO_MATCH_MESSAGE)).toBeVisible();
    expect(listOfficeLabels()[0]).toBe('Fort Centre, Nearest, about 9 km');
  });

  test.each(['Clear', 'Clear postal code'])('"%s" removes the filter', async (buttonName) => {
    await launchApp(options);
    await typeText('Postal code', 'Z9Z');

    await tapControl(buttonName);

    expect(listOfficeLabels()).toHaveLength(3);
  });

  test.each(['12', 'KK', `😀'"<b>`])('shows the format hint for %s', async (text) => {
    await launchApp(options);

    await typeText('Postal code', text);

    expect(screen.getByText(FORMAT_HINT)).toBeVisible();
  });

  test('neither rewrites nor rejects an incomplete code', async () => {
    await launchApp(options);

    await typeText('Postal code', 'k7k-5');

    expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('k7k-5');
    expect(screen.queryByText(FORMAT_HINT)).toBeNull();
  });

  test('offers the Family Information Line when there is no office to show', async () => {
    const phone = await launchApp({ ...options, feed: buildFeed() });

    await tapControl('Call the Family Information Line');

    expect(listActivities(phone, 'openUrl')).toEqual([expect.stringMatching(FAMILY_LINE_URL)]);
  });
});

describe('map', () => {
  test('a marker moves its office to the card', async () => {
    const phone = await launchApp(options);

    await sendEvent(queryMap(), 'selectOffice', 'harbour');
    await tapControl('Call Harbour Centre');

    expect(listActivities(phone, 'openUrl')).toEqual([expect.stringMatching(/9025550142$/)]);
  });

  test('a row highlights itself and its marker', async () => {
    await launchApp(options);

    await tapControl('Valley Centre');
    await tapControl('Back');

    expect(queryMap()).toHaveProp('selectedOfficeId', 'valley');
    expect(listOfficeLabels()[2]).toBe('Valley Centre, highlighted');
  });

  test.each([{ canLoadMapTiles: false }, { connectionType: 'offline' }] as const)(
    'shows only the list with %j',
    async (device) => {
      await launchApp({ url: '/offices', device });

      expect(queryMap()).toBeNull();
      expect(screen.getByText('Kingston MFRC')).toBeVisible();
    },
  );

  test('requests no tile in a build without a token', async () => {
    const phone = await createTestPhone(options);
    const probeTiles = jest.fn();
    phone.adapters.officeMap = { ...phone.adapters.officeMap, MapView: null, probeTiles };

    await launchAppOn(phone, '/offices');

    expect(listOfficeLabels()).toHaveLength(3);
    expect(probeTiles).not.toHaveBeenCalled();
  });

  test('disappears when a later tile fails', async () => {
    const phone = await launchApp(options);

    await changeDevice(phone, { canLoadMapTiles: false });

    expect(queryMap()).toBeNull();
  });

  test('appears on reconnection', async () => {
    const phone = await launchApp({ ...options, device: { connectionType: 'offline' } });

    await changeDevice(phone, { connectionType: 'wifi' });

    expect(queryMap()).toBeVisible();
  });
});

describe('office detail', () => {
  const harbourOptions = { ...options, url: '/offices/harbour' };
  const valleyOptions = { ...options, url: '/offices/valley' };

  test('shows the hours, the address and the services', async () => {
    await launchApp(harbourOptions);

    expect(screen.getByText('Weekdays, 8 to 4')).toBeVisible();
    expect(screen.getByText('100 Example Street, Halifax, NS B3L 0Z0')).toBeVisible();
    expect(screen.getByText('Social work')).toBeVisible();
  });

  test('omits the rows of missing fields', async () => {
    await launchApp(valleyOptions);

    expect(screen.getByRole('heading', { name: 'Valley Centre' })).toBeVisible();
    expect(screen.queryByText(/^(Phone|Website|Hours|Address|Postal code|Services)$/)).toBeNull();
  });

  test('dials an extension after a pause', async () => {
    const phone = await launchApp({ ...options, url: '/offices/fort' });

    await tapControl('Call Fort Centre');

    expect(listActivities(phone, 'openUrl')).toEqual([expect.stringMatching(/6135550100,5195$/)]);
  });

  test('offers the Family Information Line for an office with no phone', async () => {
    const phone = await launchApp(valleyOptions);

    await tapControl(/^Family Information Line/);

    expect(listActivities(phone, 'openUrl')).toEqual([expect.stringMatching(FAMILY_LINE_URL)]);
  });

  test('hands directions to the maps app of the platform', async () => {
    const phone = await launchApp(harbourOptions);

    await tapControl(/^Directions/);

    const expectedHost = Platform.select({ ios: 'maps.apple.com', android: 'www.google.com' });
    expect(listActivities(phone, 'openUrl')).toEqual([expect.stringContaining(expectedHost)]);
  });

  test('hands the website to the system', async () => {
    const phone = await launchApp(harbourOptions);

    await tapControl(/^Website/);

    expect(listActivities(phone, 'openUrl')).toEqual(['https://harbour.example/']);
  });

  test.each([
    [/^Directions/, 'No maps app available'],
    [/^Website/, 'No browser available'],
  ])('%s shows a message when no app handles it', async (buttonName, expectedMessage) => {
    await launchApp({ ...harbourOptions, device: { canOpenUrls: false } });

    await tapControl(buttonName);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('opens once on a double tap', async () => {
    await launchApp(options);

    await doubleTapControl('Fort Centre');
    await tapControl('Back');

    expect(screen).toHavePathname('/offices');
  });

  test('opens an office with punctuation, markup and emoji in its id and name', async () => {
    const name = `L'Étoile "Nord" <b>🏠</b>`;
    const feed = buildFeed({ offices: [buildOffice({ id: 'nord/é 1?#', name })] });
    await launchApp({ ...options, feed });

    await tapControl(name);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  test('reports a link to a missing office', async () => {
    await launchApp({ ...options, url: '/offices/removed' });

    expect(screen.getByText('We can’t find that page')).toBeVisible();
  });
});
