import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  doubleTapControl,
  sendEvent,
  tapControl,
  typeText,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { listItemTexts, swipeRow } from '@tests/support/checklist-driver';
import { SPECIAL_TEXT, launchChecklist, chooseMenuAction } from '@tests/support/checklist-fixture';
import { listActivities } from '@tests/support/test-phone';

describe('adding items', () => {
  test('the return key adds the item and clears the field', async () => {
    await launchChecklist([]);

    await typeText('Add an item', ' Bread ');
    await sendEvent(screen.getByLabelText('Add an item'), 'submitEditing');

    expect(listItemTexts()).toEqual(['Bread']);
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
  });

  test('the native field keeps pasted line breaks', async () => {
    await launchChecklist([]);

    expect(screen.getByLabelText('Add an item')).toHaveProp('multiline', true);
  });

  test('the native field keeps the focus on submit', async () => {
    await launchChecklist([]);

    expect(screen.getByLabelText('Add an item')).toHaveProp('submitBehavior', 'submit');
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

    await doubleTapControl('Add');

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
