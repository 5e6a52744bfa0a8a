import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  launchAppOn,
  pickDate,
  restartApp,
  resumeApp,
  sendEvent,
  tapControl,
  typeText,
} from '@tests/support/app-driver';
import { listItemTexts, swipeRow } from '@tests/support/checklist-driver';
import { createTestPhone, listActivities, startApplication } from '@tests/support/test-phone';

const WRITE_FAILED_MESSAGE = 'Couldn’t save that – try again';
const SPECIAL_TEXT = `🎁 "Sam's" <b>{{text}}</b> $t(x)'); DROP TABLE checklists`;

async function launchChecklist(texts = ['Milk', 'Eggs', 'Tea']) {
  const phone = await createTestPhone();
  const { createChecklist, addItems } = (
    await startApplication(phone)
  ).stores.checklists.getState();
  const checklistId = await createChecklist('Errands');
  await addItems(checklistId, texts);
  const url = `/checklists/${checklistId}`;
  await launchAppOn(phone, url);
  return { phone, url };
}

async function chooseMenuAction(label: string) {
  await tapControl('More actions');
  await tapControl(label);
}

describe('adding items', () => {
  test('the return key adds the item and clears the field', async () => {
    await launchChecklist([]);

    await typeText('Add an item', ' Bread ');
    await sendEvent(screen.getByLabelText('Add an item'), 'submitEditing');

    expect(listItemTexts()).toEqual(['Bread']);
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
  });

  test('the native field keeps pasted line breaks and does not blur on submit', async () => {
    await launchChecklist([]);

    expect(screen.getByLabelText('Add an item').props).toMatchObject({
      multiline: true,
      submitBehavior: 'submit',
    });
  });

  test('a paste adds one item for each line', async () => {
    await launchChecklist(['Milk']);

    await typeText('Add an item', `- Bread\n\n• ${SPECIAL_TEXT}`);

    expect(listItemTexts()).toEqual(['Milk', 'Bread', SPECIAL_TEXT]);
  });

  test('an overlong pasted line stays in the field with a message', async () => {
    await launchChecklist([]);

    await typeText('Add an item', `Bread\n${'a'.repeat(201)}\nJam`);

    expect(listItemTexts()).toEqual(['Bread', 'Jam']);
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('a'.repeat(201));
    expect(screen.getByText('Keep each item to 200 characters or fewer')).toBeVisible();
  });

  test('a double tap adds one item', async () => {
    await launchChecklist([]);
    await typeText('Add an item', 'Bread');
    const addButton = screen.getByRole('button', { name: 'Add' });

    await act(async () => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });
    await advanceTime(0);

    expect(listItemTexts()).toEqual(['Bread']);
  });

  test('a failed write shows a message and keeps the lines', async () => {
    const { phone } = await launchChecklist([]);
    await changeDevice(phone, { isStorageFull: true });

    await typeText('Add an item', 'Bread\nJam');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Add an item')).toHaveProp('value', 'Bread\nJam');
  });
});

describe('with an item typed and not added', () => {
  beforeEach(async () => {
    await launchChecklist();
    await typeText('Add an item', 'Butter');
  });

  test('leaving asks first', async () => {
    await tapControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('deleting the checklist returns to the tab', async () => {
    await tapControl('More actions');
    await tapControl('Delete checklist');

    expect(screen.getByTestId('tab-bar')).toBeVisible();
  });
});

describe('checking items', () => {
  test('a check plays a haptic', async () => {
    const { phone } = await launchChecklist();

    await tapControl('Eggs', 'checkbox');

    expect(listActivities(phone, 'playHaptic')).toHaveLength(1);
  });

  test('a check updates the summary', async () => {
    await launchChecklist();

    await tapControl('Eggs', 'checkbox');

    expect(screen.getByText('1 of 3 done')).toBeVisible();
  });

  // A host element receives a new props object whenever the component that owns it renders.
  test('a check re-renders only that row and the summary', async () => {
    await launchChecklist();
    const getHostProps = () => ({
      list: screen.getByTestId('checklist-items').props,
      summary: screen.getByRole('heading', { name: 'Errands' }).props,
      firstRow: screen.getByText('Milk').props,
      checkedRow: screen.getByText('Eggs').props,
      lastRow: screen.getByText('Tea').props,
      addField: screen.getByLabelText('Add an item').props,
      menuButton: screen.getByLabelText('More actions').props,
    });
    const previousProps = getHostProps();

    await tapControl('Eggs', 'checkbox');

    const renderedNames = Object.entries(getHostProps())
      .filter(([name, props]) => props !== previousProps[name])
      .map(([name]) => name);
    expect(renderedNames).toEqual(['summary', 'checkedRow']);
  });

  test('a failed check shows a message and leaves the item unchecked', async () => {
    const { phone } = await launchChecklist();
    await changeDevice(phone, { isStorageFull: true });

    await tapControl('Eggs', 'checkbox');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(listItemTexts({ checked: true })).toEqual([]);
  });

  test.each([
    ['Reset all', []],
    ['Cancel', ['Milk', 'Tea']],
  ])('%s in the reset confirmation leaves %j checked', async (buttonName, expectedTexts) => {
    await launchChecklist();
    await tapControl('Milk', 'checkbox');
    await tapControl('Tea', 'checkbox');

    await chooseMenuAction('Reset all');
    await tapControl(buttonName);

    expect(listItemTexts({ checked: true })).toEqual(expectedTexts);
  });
});

describe('moving and deleting items', () => {
  test.each([
    ['Move up', ['Eggs', 'Milk', 'Tea']],
    ['Move down', ['Milk', 'Tea', 'Eggs']],
    ['Delete item', ['Milk', 'Tea']],
  ])('%s needs no gesture', async (buttonName, expectedTexts) => {
    await launchChecklist();

    await tapControl('Move or delete Eggs');
    await tapControl(buttonName);

    expect(listItemTexts()).toEqual(expectedTexts);
  });

  test.each([
    ['Milk', 'Move up'],
    ['Tea', 'Move down'],
  ])('the menu of the boundary item %s omits %s', async (text, buttonName) => {
    await launchChecklist();

    await tapControl(`Move or delete ${text}`);

    expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
  });

  test('undo restores a swiped item at its index', async () => {
    await launchChecklist();
    await swipeRow('Eggs');

    await tapControl('Undo');

    expect(listItemTexts()).toEqual(['Milk', 'Eggs', 'Tea']);
  });
});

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
    await tapControl('New checklist');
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
