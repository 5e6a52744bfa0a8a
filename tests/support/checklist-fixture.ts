import { launchAppOn, tapControl } from './app-driver';
import { createTestPhone, startApplication } from './test-phone';

export const SPECIAL_TEXT = `🎁 "Sam's" <b>{{text}}</b> $t(x)'); DROP TABLE checklists`;

export async function launchChecklist(texts = ['Milk', 'Eggs', 'Tea']) {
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

export async function chooseMenuAction(label: string) {
  await tapControl('More actions');
  await tapControl(label);
}
