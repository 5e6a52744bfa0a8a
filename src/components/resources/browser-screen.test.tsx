import { screen } from '@testing-library/react-native';
import { changeDevice, launchApp, sendEvent, tapControl } from '@tests/support/app-driver';
import { buildResource, PDF_URL } from '@tests/support/build-resource';
import { listActivities } from '@tests/support/test-phone';
import {
  PAGE_URL,
  openLink,
  getPdfView,
  getBrowserView,
  requestNavigation,
  changeLocation,
} from '@tests/support/viewer-driver';

describe('a link', () => {
  test('reaches the in-app browser with its escapes intact', async () => {
    const url = 'https://site.example/a%20b?query=c%26d+e&rate=5%25#part';

    await openLink(url);

    expect(getBrowserView()).toHaveProp('initialUrl', url);
  });

  test('with http: goes to the system browser', async () => {
    const phone = await openLink('http://site.example/');

    expect(listActivities(phone, 'openUrl')).toEqual(['http://site.example/']);
  });

  test('that no app handles shows a message', async () => {
    await openLink('http://site.example/', { device: { canOpenUrls: false } });

    expect(screen.getByText('Couldn’t open that link')).toBeVisible();
  });

  test('to a PDF outside the feed downloads it once', async () => {
    const phone = await openLink('https://site.example/care-plan.pdf');
    await tapControl('Back');

    await tapControl(/^Read more/);

    expect(getPdfView()).toHaveProp('title', 'Care plan');
    expect(phone.adapters.pdfFiles.requestedUrls).toHaveLength(1);
  });

  test('to a PDF resource without a file extension opens that resource', async () => {
    const url = 'https://centre.example/download?file=7';

    await openLink(url, { resources: [buildResource({ url })] });

    expect(getPdfView()).toHaveProp('title', 'Family guide');
  });

  test('to a large PDF asks first on cellular', async () => {
    await openLink(PDF_URL, {
      device: { connectionType: 'cellular' },
      resources: [buildResource({ sizeBytes: 31_000_000 })],
    });

    await tapControl('Download now');

    expect(getPdfView()).toBeVisible();
  });
});

test.each([
  '/browser',
  '/browser?url=http://site.example',
  '/browser?url=file:///documents/page.html',
  '/browser?url=javascript%253Avoid(0)',
  '/browser?url=https://site.example/guide.pdf',
  '/browser?url=https://site.example&url=http://site.example',
  '/pdf?id=missing',
  '/pdf?id=https://site.example/guide.pdf',
])('the deep link %s loads nothing', async (url) => {
  await launchApp({ url });

  expect(screen.getByText('We can’t find that page')).toBeVisible();
});

describe('the in-app browser', () => {
  test('shows the host of the current page', async () => {
    await openLink(PAGE_URL);

    await changeLocation('https://other.example/next');

    expect(screen.getByRole('heading', { name: 'other.example' })).toBeVisible();
  });

  test('shows progress until the page has loaded', async () => {
    await openLink(PAGE_URL);
    expect(screen.getByLabelText('Loading the page')).toBeVisible();

    await sendEvent(getBrowserView(), 'progress', 1);

    expect(screen.queryByLabelText('Loading the page')).toBeNull();
  });

  test('goes to the previous page', async () => {
    await openLink(PAGE_URL);
    await changeLocation('https://other.example/next');

    await tapControl('Previous page');

    expect(getBrowserView().props.handle.goBack).toHaveBeenCalledTimes(1);
  });

  test('opens the current page externally', async () => {
    const phone = await openLink(PAGE_URL);
    await changeLocation('https://other.example/next');

    await tapControl('Open in your browser');

    expect(listActivities(phone, 'openUrl')).toEqual(['https://other.example/next']);
  });

  test.each([
    { url: 'https://other.example/', isTopFrame: true, isLoaded: true, handOffCount: 0 },
    { url: 'http://other.example/', isTopFrame: true, isLoaded: false, handOffCount: 1 },
    { url: 'tel:+16135550100', isTopFrame: true, isLoaded: false, handOffCount: 1 },
    { url: 'intent://other.example', isTopFrame: true, isLoaded: false, handOffCount: 0 },
    { url: 'http://other.example/', isTopFrame: false, isLoaded: false, handOffCount: 0 },
  ])(
    'applies the URL policy to $url with isTopFrame $isTopFrame',
    async ({ url, isTopFrame, isLoaded, handOffCount }) => {
      const phone = await openLink(PAGE_URL);

      expect(await requestNavigation(url, isTopFrame)).toBe(isLoaded);
      expect(listActivities(phone, 'openUrl')).toHaveLength(handOffCount);
    },
  );

  test('sends a PDF link to the downloader', async () => {
    await openLink(PAGE_URL);

    expect(await requestNavigation('https://site.example/form.pdf', true)).toBe(false);
    expect(getPdfView()).toHaveProp('title', 'Form');
  });

  test('is replaced by a PDF to which the first request redirects', async () => {
    await openLink(PAGE_URL);
    await sendEvent(getBrowserView(), 'progress', 0.1);
    await requestNavigation('https://site.example/form.pdf', true);

    await tapControl('Back');

    expect(screen.getByText('Read more')).toBeVisible();
  });

  test('closes when the first request redirects to another app', async () => {
    await openLink(PAGE_URL);

    await requestNavigation('http://other.example/', true);

    expect(screen.getByText('Read more')).toBeVisible();
  });

  test('stays under a PDF that a partly loaded page links to', async () => {
    await openLink(PAGE_URL);
    await sendEvent(getBrowserView(), 'progress', 0.6);
    await requestNavigation('https://site.example/form.pdf', true);

    await tapControl('Back');

    expect(getBrowserView()).toBeVisible();
  });

  test('closes a forbidden page that loaded without a request', async () => {
    await openLink(PAGE_URL);

    await changeLocation('http://other.example/');

    expect(screen.queryByTestId('browser-view')).toBeNull();
  });

  test('retries the current page after an error', async () => {
    await openLink(PAGE_URL);
    await changeLocation('https://other.example/next');
    await sendEvent(getBrowserView(), 'error');
    expect(screen.getByText('This page didn’t load')).toBeVisible();

    await tapControl('Try again');

    expect(getBrowserView()).toHaveProp('initialUrl', 'https://other.example/next');
  });

  test('shows the offline state until the connection returns', async () => {
    const phone = await launchApp({
      url: `/browser?url=${PAGE_URL}`,
      device: { connectionType: 'offline' },
    });
    expect(screen.getByText('You’re offline')).toBeVisible();

    await changeDevice(phone, { connectionType: 'wifi' });

    expect(getBrowserView()).toBeVisible();
  });

  test('keeps a loaded page when the connection is lost', async () => {
    const phone = await openLink(PAGE_URL);
    await sendEvent(getBrowserView(), 'progress', 1);

    await changeDevice(phone, { connectionType: 'offline' });

    expect(getBrowserView()).toBeVisible();
  });
});
