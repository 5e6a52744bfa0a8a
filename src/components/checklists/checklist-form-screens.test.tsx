import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  launchApp,
  pickDate,
  restartApp,
  resumeApp,
  tapControl,
  typeText,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { listItemTexts, openNewChecklist } from '@tests/support/checklist-driver';
import { SPECIAL_TEXT, launchChecklist, chooseMenuAction } from '@tests/support/checklist-fixture';

describe('editing an item', () => {
  test('the text, due date and note survive a restart', async () => {
    const { phone, url } = await launchChecklist();
    await tapControl('Edit Eggs');
    await typeText('Item', SPECIAL_TEXT);
    await pickDate('Due date', '2026-01-22');
    await typeText('Note', `Note ${SPECIAL_TEXT}`);
    await tapControl('Save');

    await restartApp(phone, url);

    expect(
      screen.getByLabelText(`Edit ${SPECIAL_TEXT}, Due January 22, 2026, Note ${SPECIAL_TEXT}`),
    ).toBeVisible();
  });

  test.each([
    ['2025-04-01T23:59', 'Due tomorrow'],
    ['2025-04-02T23:59', 'Due today'],
    ['2025-04-03T00:00', 'Overdue · April 2'],
  ])('at %s an item due on April 2 shows "%s"', async (now, expectedText) => {
    const { phone } = await launchChecklist(['Eggs']);
    await tapControl('Edit Eggs');
    await tapControl('Tomorrow');
    await tapControl('Save');

    await resumeApp(phone, now);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('blank text shows a message', async () => {
    await launchChecklist();
    await tapControl('Edit Eggs');

    await typeText('Item', '  ');
    await tapControl('Save');

    expect(screen.getByText('Write what needs doing')).toBeVisible();
  });

  test('leaving with unsaved changes asks for confirmation', async () => {
    await launchChecklist();
    await tapControl('Edit Eggs');
    await typeText('Note', 'A dozen');

    await tapControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('a failed save keeps the input', async () => {
    const { phone } = await launchChecklist();
    await tapControl('Edit Eggs');
    await typeText('Note', 'A dozen');
    await changeDevice(phone, { isStorageFull: true });

    await tapControl('Save');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A dozen');
  });

  test('a deletion returns to the checklist', async () => {
    await launchChecklist();
    await tapControl('Edit Eggs');

    await tapControl('Delete item');

    expect(listItemTexts()).toEqual(['Milk', 'Tea']);
  });
});

describe('naming a checklist', () => {
  test('a blank checklist is listed after its creation', async () => {
    await launchApp({ url: '/checklists' });
    await openNewChecklist();
    await tapControl(/^Blank checklist/);
    await typeText('Name', SPECIAL_TEXT);
    await tapControl('Create checklist');

    await tapControl('Back');

    expect(screen.getByLabelText(`${SPECIAL_TEXT}, No items yet`)).toBeVisible();
  });

  test('a missing name shows a message', async () => {
    await launchApp({ url: '/checklists/blank' });

    await tapControl('Create checklist');

    expect(screen.getByText('Give your checklist a name')).toBeVisible();
  });

  test('a rename updates the heading', async () => {
    await launchChecklist();
    await chooseMenuAction('Rename');

    await typeText('Name', 'Groceries');
    await tapControl('Save');

    expect(screen.getByRole('heading', { name: 'Groceries' })).toBeVisible();
  });
});

test.each([
  '/checklists/missing',
  '/checklists/missing/rename',
  '/checklists/missing/items/missing',
  '/checklists/templates/missing',
])('the deep link %s shows the not-found screen', async (url) => {
  await launchApp({ url });

  expect(screen.getByText('We can’t find that page')).toBeVisible();
});
