import { screen } from '@testing-library/react-native';

import { sendEvent } from './app-driver';

/** Returns the texts of the open checklist's items, in display order. */
export function listItemTexts(filter: { checked?: boolean } = {}): string[] {
  return screen.queryAllByRole('checkbox', filter).map(({ props }) => props.accessibilityLabel);
}

/** Fires the event of a completed swipe. e2e/checklists.spec.ts tests the gesture itself. */
export function swipeRow(text: string) {
  return sendEvent(screen.getByText(text), 'swipeableWillOpen');
}
