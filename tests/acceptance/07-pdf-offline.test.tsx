import { screen } from '@testing-library/react-native';
import { changeDevice, launchApp, restartApp, tapControl } from '@tests/support/app-driver';
import { buildFeed } from '@tests/support/build-feed';
import { buildResource, PDF_URL } from '@tests/support/build-resource';

async function downloadGuideAndDisconnect() {
  const phone = await launchApp({ feed: buildFeed({ resources: [buildResource()] }) });
  await tapControl('Resources');
  await tapControl(/^Family guide/);
  await tapControl('Back');
  await changeDevice(phone, { connectionType: 'offline' });
  return phone;
}

test('a downloaded PDF opens from the device in airplane mode', async () => {
  const { pdfFiles } = (await downloadGuideAndDisconnect()).adapters;
  const [fileName] = pdfFiles.files.keys();

  await tapControl(/^Family guide.*Saved$/);

  expect(screen.getByTestId('pdf-view')).toHaveProp('uri', `file:///documents/pdfs/${fileName}`);
  expect(pdfFiles.requestedUrls).toEqual([PDF_URL]);
});

test('it also opens after a restart with a moved documents directory', async () => {
  const phone = await downloadGuideAndDisconnect();
  const [fileName] = phone.adapters.pdfFiles.files.keys();
  phone.adapters.pdfFiles.directoryUri = 'file:///moved/pdfs';

  await restartApp(phone, '/resources');
  await tapControl(/^Family guide.*Saved$/);

  expect(screen.getByTestId('pdf-view')).toHaveProp('uri', `file:///moved/pdfs/${fileName}`);
});
