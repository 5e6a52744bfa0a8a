import { createParcelFormSchema } from './parcel-form';

const schema = createParcelFormSchema('2025-04-01');
const validValues = {
  contents: 'Socks',
  sentOn: '2025-04-01',
  weightKg: ' ',
  trackingNumber: ' ',
  status: 'sent',
};

test('converts blank optional fields to null', () => {
  expect(schema.parse(validValues)).toMatchObject({ weightKg: null, trackingNumber: null });
});

test('trims the contents before checking their length', () => {
  const contents = 'a'.repeat(200);

  expect(schema.parse({ ...validValues, contents: ` ${contents} ` }).contents).toBe(contents);
});

test.each([
  ['contentsRequired', 'contents', '  '],
  ['contentsTooLong', 'contents', 'a'.repeat(201)],
  ['sentInFuture', 'sentOn', '2025-04-02'],
  ['weightInvalid', 'weightKg', '31'],
  ['trackingNumberTooLong', 'trackingNumber', '1'.repeat(41)],
])('reports %s at %s', (errorName, fieldName, value) => {
  expect(schema.safeParse({ ...validValues, [fieldName]: value }).error?.issues).toMatchObject([
    { path: [fieldName], message: `parcels.errors.${errorName}` },
  ]);
});
