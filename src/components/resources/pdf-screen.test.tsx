import { act, screen } from '@testing-library/react-native';
import { changeDevice, sendEvent, tapControl } from '@tests/support/app-driver';
import { PDF_URL } from '@tests/support/build-resource';
import { listActivities } from '@tests/support/test-phone';
import { openLink, getPdfView } from '@tests/support/viewer-driver';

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
