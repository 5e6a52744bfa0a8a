import { screen } from '@testing-library/react-native';
import { launchApp, selectTab, tapControl } from '@tests/support/app-driver';

test.each([
  ['Until homecoming', 'fr', 'D’ici les retrouvailles'],
  ['Until I’m home', 'fr', 'D’ici mon retour'],
  ['D’ici les retrouvailles', 'en', 'Until homecoming'],
  ['Until Sam is home', 'fr', 'Until Sam is home'],
])('Home shows the stored title "%s" in %s as "%s"', async (title, language, expectedTitle) => {
  await launchApp({ deployment: { title }, preferences: { language } });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('a default title follows a language change without a restart', async () => {
  await launchApp({ deployment: { title: 'Until homecoming' } });
  await selectTab('More');
  await tapControl(/^Settings/);

  await tapControl('Français', 'radio');

  await tapControl('Retour');
  await selectTab('Accueil');
  expect(screen.getByText('D’ici les retrouvailles')).toBeVisible();
});

test('Clock settings shows a default title in the current language', async () => {
  await launchApp({ url: '/clock-settings', deployment: { title: 'D’ici mon retour' } });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Until I’m home');
});
