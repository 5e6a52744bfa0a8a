import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  restartApp,
  resumeApp,
  tapControl,
} from '@tests/support/app-driver';
import { buildFeed, FEED_URL } from '@tests/support/build-feed';
import { buildResource, PDF_URL } from '@tests/support/build-resource';
import { listActivities } from '@tests/support/test-phone';

const SECOND_URL = 'https://centre.example/files/second.pdf';
const guide = buildResource();
const planner = buildResource({
  id: 'planner',
  title: 'Planner',
  url: SECOND_URL,
  sizeBytes: 300_000,
});

function launchResources(resources = [guide], device = {}) {
  return launchApp({ url: '/resources', feed: buildFeed({ resources }), device });
}

async function saveGuide() {
  await tapControl(/^Family guide/);
  await tapControl('Back');
}

async function publishResources(phone, resources) {
  phone.adapters.httpClient.setResponse(
    FEED_URL,
    JSON.stringify(buildFeed({ version: 2, resources })),
  );
  await resumeApp(phone, '2025-04-03T12:00');
}

async function completeTransfer(resumeResponse) {
  await act(async () => resumeResponse());
  await advanceTime(0);
}

describe('the list', () => {
  test('shows a category as a heading', async () => {
    await launchResources([buildResource({ category: 'Children' })]);

    expect(screen.getByRole('heading', { name: 'Children' })).toBeVisible();
  });

  test.each([
    ['PDF · 1.2 MB', guide],
    ['PDF · 300 KB', planner],
  ])('describes a PDF as "%s"', async (expectedText, resource) => {
    await launchResources([resource]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('shows the host of a web link', async () => {
    await launchResources([buildResource({ kind: 'web', url: 'https://www.site.example' })]);

    expect(screen.getByText('Web link · site.example')).toBeVisible();
  });

  test('leads to the tips when it is empty', async () => {
    await launchResources([]);

    await tapControl('Read the tips');

    expect(screen.getByRole('heading', { name: 'Tips' })).toBeVisible();
  });

  test('opens a PDF whose id contains URL syntax and emoji', async () => {
    await launchResources([buildResource({ id: '../a%20b?c=d&e#🎈' })]);

    await tapControl(/^Family guide/);

    expect(screen.getByTestId('pdf-view')).toBeVisible();
  });
});

describe('a download', () => {
  test('shows its progress', async () => {
    const phone = await launchResources();
    phone.adapters.pdfFiles.pauseResponse(PDF_URL, { totalBytes: 1_200_000 });

    await tapControl(/^Family guide/);

    expect(screen.getByText('600 KB of 1.2 MB')).toBeVisible();
    expect(screen.getByLabelText('Downloading Family guide')).toHaveAccessibilityValue({ now: 50 });
  });

  test('can be cancelled without a failure message', async () => {
    const phone = await launchResources();
    phone.adapters.pdfFiles.pauseResponse(PDF_URL);
    await tapControl(/^Family guide/);

    await tapControl('Cancel download, Family guide');

    expect(screen.queryByText(/try again/)).toBeNull();
    expect(phone.adapters.pdfFiles.files.size).toBe(0);
  });

  test('opens one viewer after a double tap', async () => {
    const phone = await launchResources();
    const resumeResponse = phone.adapters.pdfFiles.pauseResponse(PDF_URL);
    await tapControl(/^Family guide/);
    await tapControl(/^Family guide/);

    await completeTransfer(resumeResponse);
    await tapControl('Back');

    expect(screen.getByText('Saved')).toBeVisible();
  });

  test('continues after the user leaves, and does not then open', async () => {
    const phone = await launchResources();
    const resumeResponse = phone.adapters.pdfFiles.pauseResponse(PDF_URL);
    await tapControl(/^Family guide/);
    await tapControl('Back');
    await tapControl('Resources');

    await completeTransfer(resumeResponse);

    expect(screen.getByText('Saved')).toBeVisible();
    expect(screen.queryByTestId('pdf-view')).toBeNull();
  });

  test('can be retried after the failure message', async () => {
    const phone = await launchResources();
    phone.adapters.pdfFiles.setResponse(PDF_URL, { status: 500 });
    await tapControl(/^Family guide/);
    expect(screen.getByText('Download failed – try again')).toBeVisible();
    phone.adapters.pdfFiles.setResponse(PDF_URL, {});

    await tapControl(/^Family guide.*Not saved/);

    expect(screen.getByTestId('pdf-view')).toBeVisible();
  });

  test('over 200 MB leads to the system browser', async () => {
    const phone = await launchResources([buildResource({ sizeBytes: 201_000_000 })]);
    await tapControl(/^Family guide/);

    await tapControl(/^Family guide.*Too large to save/);
    await tapControl('Open in your browser');

    expect(listActivities(phone, 'openUrl')).toEqual([PDF_URL]);
  });

  test.each([
    ['Not now', []],
    ['Download now', [PDF_URL]],
  ])('over 25 MB on cellular follows the answer "%s"', async (answer, expectedUrls) => {
    const phone = await launchResources([buildResource({ sizeBytes: 31_000_000 })], {
      connectionType: 'cellular',
    });
    await tapControl(/^Family guide/);
    expect(screen.getByText(/^This download is 31.0 MB/)).toBeOnTheScreen();

    await tapControl(answer);

    expect(phone.adapters.pdfFiles.requestedUrls).toEqual(expectedUrls);
  });
});

test('"Save all for offline" saves every PDF of the list', async () => {
  await launchResources([guide, planner]);

  await tapControl('Save all for offline (1.5 MB)');

  expect(screen.getAllByText('Saved')).toHaveLength(2);
  expect(screen.getByText('Ready to go offline')).toBeVisible();
});

describe('a saved PDF', () => {
  test('is deleted by "Remove download"', async () => {
    const phone = await launchResources();
    await saveGuide();

    await tapControl('Remove download, Family guide');
    await tapControl('Remove download');

    expect(screen.queryByText('Saved')).toBeNull();
    expect(phone.adapters.pdfFiles.files.size).toBe(0);
  });

  test('stays listed and opens after its resource is removed', async () => {
    const phone = await launchResources();
    await saveGuide();

    await publishResources(phone, []);
    expect(screen.getByText('Other saved PDFs')).toBeVisible();
    await tapControl(/^Family guide.*Saved$/);

    expect(screen.getByTestId('pdf-view')).toBeVisible();
  });

  test('opens its previous file until an update has arrived', async () => {
    const phone = await launchResources();
    const { pdfFiles } = phone.adapters;
    const resumeResponse = pdfFiles.pauseResponse(SECOND_URL);
    await saveGuide();
    const [previousFileName] = pdfFiles.files.keys();
    await publishResources(phone, [buildResource({ url: SECOND_URL })]);

    await tapControl('Update');
    await tapControl(/^Family guide/);
    expect(screen.getByTestId('pdf-view').props.uri).toContain(previousFileName);
    await completeTransfer(resumeResponse);

    expect(screen.getByTestId('pdf-view').props.uri).not.toContain(previousFileName);
  });

  test.each([
    ['stays saved', /^Guide familial.*Enregistré$/],
    ['offers the other edition', 'Mettre à jour'],
  ])('%s after a language switch', async (_description, expectedName) => {
    const translations = { fr: { title: 'Guide familial', url: SECOND_URL } };
    const phone = await launchResources([buildResource({ translations })]);
    await saveGuide();

    phone.device.setState({ languageCodes: ['fr'] });
    await restartApp(phone, '/resources');

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });
});
