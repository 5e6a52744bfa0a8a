import { tapControl } from './app';

/** From Clock settings, picks a photo and saves it. */
export async function saveBackgroundPhoto(page, t) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByText(t('clock.photo.title')).tap();
  await (await fileChooser).setFiles('assets/images/icon.png');
  await page.getByText(t('clock.photo.remove')).waitFor();
  await tapControl(page, t('common.save'));
  await page.getByTestId('clock-photo').waitFor();
}
