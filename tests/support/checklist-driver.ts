import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { sendEvent } from './app-driver';

// The sortable list observes its scroll view by native tag, which the ScrollView mock lacks.
jest.mocked(ScrollView.prototype).getScrollableNode.mockReturnValue(1);

/** Returns the texts of the open checklist's items, in display order. */
export function listItemTexts(filter: { checked?: boolean } = {}): string[] {
  return screen.queryAllByRole('checkbox', filter).map(({ props }) => props.accessibilityLabel);
}

/** Fires the event of a completed swipe. e2e/checklists.spec.ts tests the gesture itself. */
export function swipeRow(text: string) {
  return sendEvent(screen.getByText(text), 'swipeableWillOpen');
}
