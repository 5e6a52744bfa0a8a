import {
  checklistItemFormSchema,
  checklistNameFormSchema,
  parseItemLines,
} from './checklist-forms';

describe('parseItemLines', () => {
  test.each(['\n', '\r\n', '\r', '\u2028'])('splits at the line break %j', (lineBreak) => {
    expect(parseItemLines(`Milk${lineBreak}Eggs`).validLines).toEqual(['Milk', 'Eggs']);
  });

  test.each(['- ', '• ', '•', '* ', '– ', '\t◦\t', '1. ', '12) ', '- [ ] ', '[x] ', '☐ '])(
    'strips the list marker %j',
    (marker) => {
      expect(parseItemLines(`${marker}Milk`).validLines).toEqual(['Milk']);
    },
  );

  test.each(['-20 °C boots', '2.5 kg of coffee', '*urgent*', 'Call - then write'])(
    'keeps %j unchanged',
    (text) => {
      expect(parseItemLines(text).validLines).toEqual([text]);
    },
  );

  test('drops lines that are blank or only a marker', () => {
    expect(parseItemLines('\n  \n-\n• \n')).toEqual({ validLines: [], overlongLines: [] });
  });

  test('checks the length after trimming and removing the marker', () => {
    expect(parseItemLines(`- ${'a'.repeat(200)}  \n${'b'.repeat(201)}`)).toEqual({
      validLines: ['a'.repeat(200)],
      overlongLines: ['b'.repeat(201)],
    });
  });
});

describe('checklistNameFormSchema', () => {
  test('trims the name before checking its length', () => {
    expect(checklistNameFormSchema.parse({ name: ` ${'a'.repeat(60)} ` }).name).toHaveLength(60);
  });

  test.each([
    ['checklists.errors.nameRequired', '  '],
    ['checklists.errors.nameTooLong', 'a'.repeat(61)],
  ])('reports %s', (expectedKey, name) => {
    expect(checklistNameFormSchema.safeParse({ name }).error?.issues).toMatchObject([
      { message: expectedKey },
    ]);
  });
});

describe('checklistItemFormSchema', () => {
  const values = { text: 'Milk', dueDate: null, note: '' };

  test('converts a blank note to null', () => {
    expect(checklistItemFormSchema.parse({ ...values, note: ' \n' }).note).toBeNull();
  });

  test('joins the lines of the text', () => {
    expect(checklistItemFormSchema.parse({ ...values, text: 'Buy\nmilk\n' }).text).toBe('Buy milk');
  });

  test.each([
    ['checklists.errors.textRequired', { text: ' ' }],
    ['checklists.errors.textTooLong', { text: 'a'.repeat(201) }],
    ['checklists.errors.noteTooLong', { note: 'a'.repeat(2001) }],
  ])('reports %s', (expectedKey, overrides) => {
    expect(
      checklistItemFormSchema.safeParse({ ...values, ...overrides }).error?.issues,
    ).toMatchObject([{ message: expectedKey }]);
  });
});
