import { expect, type Page, test } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { changeDevice, launchApp, tapControl } from './support/app';

/** Opens Events with one all-day event for each of `uids`, ten a day, titled with its UID. */
async function launchEvents(page: Page, uids: string[]) {
  const eventLines = uids.flatMap((uid, index) => [
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `SUMMARY:${uid}`,
    `DTSTART;VALUE=DATE:${format(addDays(new Date(), 2 + Math.floor(index / 10)), 'yyyyMMdd')}`,
    'END:VEVENT',
  ]);
  const body = ['BEGIN:VCALENDAR', ...eventLines, 'END:VCALENDAR'].join('\r\n');
  await page.route('**/*.ics', (route) => route.fulfill({ body }));
  await launchApp(page, { url: '/events' });
}

test('mounts only the rows near the viewport of 3,000 events', async ({ page }) => {
  await launchEvents(
    page,
    Array.from({ length: 3000 }, (_, index) => `event-${index}`),
  );

  await expect(page.getByRole('button', { name: /^event-0,/ })).toBeVisible();
  expect(await page.getByTestId('event-list').getByRole('button').count()).toBeLessThan(50);
});

test('reopens an event whose id has reserved characters after an offline reload', async ({
  page,
}) => {
  const uid = 'fête/a%20b 100% #c@d? 🎉';
  const heading = page.getByRole('heading', { name: uid });
  await launchEvents(page, [uid]);
  await tapControl(page, /^fête/);
  await heading.waitFor();
  await changeDevice(page, { connectionType: 'offline' });

  await page.reload();

  await expect(heading).toBeVisible();
});
