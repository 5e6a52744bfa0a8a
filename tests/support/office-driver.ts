import { screen } from '@testing-library/react-native';

/** Returns the accessible names of the listed offices of OFFICE_FEED, from the top. */
export function listOfficeLabels() {
  return screen
    .queryAllByRole('button', { name: /^\w+ Centre/ })
    .map(({ props }) => props.accessibilityLabel);
}

export function queryMap() {
  return screen.queryByTestId('office-map');
}
