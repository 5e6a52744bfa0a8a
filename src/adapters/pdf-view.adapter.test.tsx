import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfView } from './pdf-view.adapter';

jest.mock('react-native-pdf', () => 'Pdf');

const buildView = (scale: number) => (
  <PdfView
    uri="file:///guide.pdf"
    title="Guide"
    scale={scale}
    maxScale={4}
    onLoad={jest.fn()}
    onPageChange={jest.fn()}
    onScaleChange={jest.fn()}
    onLinkPress={jest.fn()}
    onError={jest.fn()}
  />
);

function changeScaleTwice() {
  render(buildView(1));
  fireEvent(screen.root, 'loadComplete', 12);
  screen.rerender(buildView(1.5));
  screen.rerender(buildView(2));
}

test('defers a second scale change only on Android', () => {
  changeScaleTwice();

  expect(screen.root).toHaveProp('scale', Platform.select({ android: 1.5, ios: 2 }));
});

test('applies the latest scale after the reload', () => {
  changeScaleTwice();

  fireEvent(screen.root, 'loadComplete', 12);

  expect(screen.root).toHaveProp('scale', 2);
});
