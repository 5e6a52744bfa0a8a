import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Uniwind } from 'uniwind';

import { THEME_COLORS } from '@/hooks/use-theme-color';

// expo-router's testing library installs this mock, which lacks what react-native-sortables needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// The sortable list observes its scroll view by native tag, which the ScrollView mock lacks.
jest.mocked(ScrollView.prototype).getScrollableNode.mockReturnValue(1);

// Jest does not compile global.css.
const placeholderColors = Object.fromEntries(
  THEME_COLORS.map((color) => [`--color-${color}`, '#808080']),
);
Uniwind.updateCSSVariables('light', placeholderColors);
Uniwind.updateCSSVariables('dark', placeholderColors);

configure({ asyncUtilTimeout: 2000 });

beforeEach(() => {
  jest.useFakeTimers();
});
