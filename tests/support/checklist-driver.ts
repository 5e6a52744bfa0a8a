import { screen } from '@testing-library/react-native';

import { sendEvent } from './app-driver';

/** Returns the texts of the open checklist's items, in display order. */
export function listItemTexts(filter: { checked?: boolean } = {}): string[] {
  return screen.queryAllByRole('checkbox', filter).map(({ props }) => props.accessibilityLabel);
}

/** Taps the header's button. The empty state has a second one with the same name. */
export function openNewChecklist() {
  return sendEvent(screen.getAllByRole('button', { name: 'New checklist' })[0], 'press');
}

/** Fires the event of a completed swipe. e2e/checklists.spec.ts tests the gesture itself. */
export function swipeRow(text: string) {
  return sendEvent(screen.getByText(text), 'swipeableWillOpen');
}
