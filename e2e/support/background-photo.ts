import { tapControl } from './app';

/** From Clock settings, picks the file at `filePath` as the photo. */
export async function pickBackgroundPhoto(page, t, filePath = 'assets/images/icon.png') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByText(t('clock.photo.title')).tap();
  await (await fileChooser).setFiles(filePath);
}

/** From Clock settings, picks a photo and saves it. */
export async function saveBackgroundPhoto(page, t) {
  await pickBackgroundPhoto(page, t);
  await page.getByText(t('clock.photo.remove')).waitFor();
  await tapControl(page, t('common.save'));
  await page.getByTestId('clock-photo').waitFor();
}
