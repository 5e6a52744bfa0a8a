import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  sendEvent,
  tapControl,
} from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';
import { buildResource, PDF_URL } from '@tests/support/build-resource';
import { listActivities } from '@tests/support/test-phone';

const PAGE_URL = 'https://www.site.example/page';

/** Opens `url` from the link of a tip. */
async function openLink(url: string, { device = {}, resources = [buildResource()] } = {}) {
  const feed = buildFeed({ resources, tips: [buildTip({ links: [{ label: 'Read more', url }] })] });
  const phone = await launchApp({ url: '/tips/tip-1', feed, device });
  await tapControl(/^Read more/);
  return phone;
}

const getPdfView = () => screen.getByTestId('pdf-view');
const getBrowserView = () => screen.getByTestId('browser-view');

async function requestNavigation(url: string, isTopFrame: boolean) {
  const isPermitted = await act(async () =>
    getBrowserView().props.shouldLoadRequest({ url, isTopFrame }),
  );
  await advanceTime(0);
  return isPermitted;
}

function changeLocation(url: string) {
  return sendEvent(getBrowserView(), 'locationChange', {
    url,
    canGoBack: true,
    canGoForward: false,
  });
}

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

describe('the PDF viewer', () => {
  test('shows the current page and the page count', async () => {
    await openLink(PDF_URL);

    await sendEvent(getPdfView(), 'load', 12);
    await sendEvent(getPdfView(), 'pageChange', 3);

    expect(screen.getByText('Page 3 of 12')).toBeVisible();
  });

  test('zooms with a button', async () => {
    await openLink(PDF_URL);

    await tapControl('Zoom in');

    expect(getPdfView()).toHaveProp('scale', 1.5);
  });

  test('zooms from the scale of a pinch', async () => {
    await openLink(PDF_URL);
    await sendEvent(getPdfView(), 'scaleChange', 3);

    await tapControl('Zoom out');

    expect(getPdfView()).toHaveProp('scale', 2.5);
  });

  test('keeps the scale prop during a pinch', async () => {
    await openLink(PDF_URL);

    await sendEvent(getPdfView(), 'scaleChange', 3);

    expect(getPdfView()).toHaveProp('scale', 1);
  });

  test('changes the scale prop to return to the scale before a pinch', async () => {
    await openLink(PDF_URL);
    await sendEvent(getPdfView(), 'scaleChange', 1.3);

    await tapControl('Zoom out');

    expect(getPdfView()).toHaveProp('scale', 1.001);
  });

  test('returns from a linked PDF to the first one', async () => {
    await openLink(PDF_URL);
    await sendEvent(getPdfView(), 'linkPress', 'https://site.example/annex.pdf');

    await tapControl('Back');

    expect(getPdfView()).toHaveProp('title', 'Family guide');
  });

  test('opens one viewer on a double tap of a link', async () => {
    await openLink(PDF_URL);
    const { onLinkPress } = getPdfView().props;
    await act(async () => onLinkPress('https://site.example/annex.pdf'));
    await act(async () => onLinkPress('https://site.example/annex.pdf'));

    await tapControl('Back');

    expect(getPdfView()).toHaveProp('title', 'Family guide');
  });

  test('replaces an unreadable file with a new download', async () => {
    await openLink(PDF_URL);
    const { uri } = getPdfView().props;
    await sendEvent(getPdfView(), 'error', new Error('Invalid cross-reference table'));

    await tapControl('Download again');

    expect(getPdfView()).not.toHaveProp('uri', uri);
  });

  test('offers a retry when the download fails', async () => {
    const phone = await openLink(PDF_URL);
    await sendEvent(getPdfView(), 'error', new Error('Invalid cross-reference table'));
    await changeDevice(phone, { isStorageFull: true });
    await tapControl('Download again');
    await changeDevice(phone, { isStorageFull: false });

    await tapControl('Try again');

    expect(getPdfView()).toBeVisible();
  });

  test('does not hand a forbidden link to another app', async () => {
    const phone = await openLink(PDF_URL);

    await sendEvent(getPdfView(), 'linkPress', 'file:///documents/page.html');

    expect(listActivities(phone, 'openUrl')).toEqual([]);
  });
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
