import { parseTextBlocks } from './text-blocks';

test('a blank line separates paragraphs', () => {
  expect(parseTextBlocks('One.\r\n\r\nTwo.')).toEqual([
    { kind: 'paragraph', text: 'One.' },
    { kind: 'paragraph', text: 'Two.' },
  ]);
});

test('a single line break stays in its paragraph', () => {
  expect(parseTextBlocks('PO BOX 1\nHALIFAX NS')).toEqual([
    { kind: 'paragraph', text: 'PO BOX 1\nHALIFAX NS' },
  ]);
});

test('a line that starts with "- " is a bullet', () => {
  expect(parseTextBlocks('Pack:\n- Socks')).toEqual([
    { kind: 'paragraph', text: 'Pack:' },
    { kind: 'bullet', text: 'Socks' },
  ]);
});
