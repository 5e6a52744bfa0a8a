import { changeDevice, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const WITH_CHECKLISTS = { url: '/checklists', recordScale: 1 };
const ITEM_TEXT = 'Book the furnace service';

async function openChecklist(page) {
  // axe does not treat `z-index: 0` as a stacking context, so it reports that the sortable rows
  // cover a sheet. This rule corrects its order and changes nothing that the browser paints.
  await page.addStyleTag({ content: '[role=dialog] { z-index: 1000 }' });
  await tapControl(page, /^Around the house/);
}

async function openChecklistMenu(page, t) {
  await openChecklist(page);
  await tapControl(page, t('common.moreActions'));
}

async function openItemMenu(page, t) {
  await openChecklist(page);
  await tapControl(page, t('checklists.item.actions', { text: ITEM_TEXT }));
}

async function openItemForm(page) {
  await openChecklist(page);
  await page.getByText(ITEM_TEXT).tap();
}

function fillField(page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export const CHECKLIST_STATES: ScreenState[] = [
  { name: 'checklists-empty', url: '/checklists', deployment: { startDay: 20, returnDay: 200 } },
  { name: 'checklists-list', ...WITH_CHECKLISTS },
  {
    name: 'checklists-list-undo',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openChecklistMenu(page, t);
      await tapControl(page, t('checklists.delete'));
    },
  },
  { name: 'checklists-new', url: '/checklists/new' },
  { name: 'checklists-new-offline', url: '/checklists/new', device: { connectionType: 'offline' } },
  { name: 'checklists-new-template', url: '/checklists/templates/pre-deployment' },
  {
    name: 'checklists-new-name-error',
    url: '/checklists/blank',
    prepare: (page, t) => tapControl(page, t('checklists.create')),
  },
  { name: 'checklists-detail', ...WITH_CHECKLISTS, prepare: openChecklist },
  {
    name: 'checklists-detail-empty',
    url: '/checklists/blank',
    async prepare(page, t) {
      await fillField(page, t('checklists.name'), 'March break');
      await tapControl(page, t('checklists.create'));
    },
  },
  { name: 'checklists-detail-menu', ...WITH_CHECKLISTS, prepare: openChecklistMenu },
  {
    name: 'checklists-detail-reset',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openChecklistMenu(page, t);
      await tapControl(page, t('checklists.reset.action'));
    },
  },
  {
    name: 'checklists-rename',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openChecklistMenu(page, t);
      await tapControl(page, t('checklists.rename'));
    },
  },
  {
    name: 'checklists-detail-overlong',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openChecklist(page);
      await fillField(page, t('checklists.item.addLabel'), 'Call the plumber again. '.repeat(9));
    },
  },
  {
    name: 'checklists-detail-write-failed',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openChecklist(page);
      await changeDevice(page, { isStorageFull: true });
      await fillField(page, t('checklists.item.addLabel'), 'Call the plumber');
      await tapControl(page, t('checklists.item.add'));
    },
  },
  { name: 'checklists-item-menu', ...WITH_CHECKLISTS, prepare: openItemMenu },
  {
    name: 'checklists-item-undo',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openItemMenu(page, t);
      await tapControl(page, t('checklists.item.delete'));
    },
  },
  { name: 'checklists-item-form', ...WITH_CHECKLISTS, prepare: openItemForm },
  {
    name: 'checklists-item-form-errors',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openItemForm(page);
      await fillField(page, t('checklists.item.text'), '');
      await fillField(page, t('checklists.item.note'), 'Ask about the filter. '.repeat(100));
      await tapControl(page, t('common.save'));
    },
  },
  {
    name: 'checklists-item-due-date-picker',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openItemForm(page);
      await tapControl(page, new RegExp(`^${t('checklists.item.dueDate')},`));
    },
  },
  {
    name: 'checklists-undo-failed',
    ...WITH_CHECKLISTS,
    async prepare(page, t) {
      await openItemMenu(page, t);
      await tapControl(page, t('checklists.item.delete'));
      await page.getByText(t('checklists.item.deleted')).waitFor();
      await changeDevice(page, { isStorageFull: true });
      await tapControl(page, t('common.undo'));
    },
  },
];
