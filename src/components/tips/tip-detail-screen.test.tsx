import { screen } from '@testing-library/react-native';
import { launchApp, tapControl } from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';
import { listActivities } from '@tests/support/test-phone';

const TEEN_TIP_URL = '/tips/when-your-teen-says-fine';
const SMS_INSTRUCTION = 'texting CONNECT to 686868';

test('the SMS instruction of a bundled tip opens the messaging app with its keyword', async () => {
  const phone = await launchApp({ url: TEEN_TIP_URL });

  await tapControl(SMS_INSTRUCTION, 'link');

  expect(listActivities(phone, 'openUrl')).toEqual(['sms:686868?&body=CONNECT']);
});

test('an SMS instruction shows the short code on a device that cannot text', async () => {
  await launchApp({ url: TEEN_TIP_URL, device: { canOpenUrls: false } });

  await tapControl(SMS_INSTRUCTION, 'link');

  expect(screen.getByText('686868')).toBeVisible();
});

test('a link that is displayed as its host opens the whole URL', async () => {
  const url = 'http://www.centre.example/services/mail/instructions_(overseas)';
  const feed = buildFeed({ tips: [buildTip({ body: `Read ${url}.` })] });
  const phone = await launchApp({ url: '/tips/tip-1', feed });

  await tapControl('centre.example', 'link');

  expect(listActivities(phone, 'openUrl')).toEqual([url]);
});
