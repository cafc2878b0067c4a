import { documentSchema } from '@/lib/schemas/document';

const PASSPORT = { label: 'Passport', expiresAt: '2030-05-01' };

test('last4 is optional and the notice period defaults to 60 days', () => {
  const document = documentSchema.parse({ ...PASSPORT, last4: '' });

  expect(document).toEqual({ ...PASSPORT, last4: null, noticePeriod: '60days' });
});

test('last4 keeps its leading zeros', () => {
  expect(documentSchema.parse({ ...PASSPORT, last4: '0042' }).last4).toBe('0042');
});

test('a label may contain a year', () => {
  expect(documentSchema.safeParse({ ...PASSPORT, label: 'Visa 2027' }).success).toBe(true);
});

test.each([
  ['last4', '123'],
  ['last4', '12345'],
  ['label', ' '],
  ['label', 'Passport 12345'],
  ['label', '護照１２３４５'],
  ['expiresAt', ''],
  ['expiresAt', '2027-02-29'],
])('%s with value "%s" is refused', (fieldName, value) => {
  const { error } = documentSchema.safeParse({ ...PASSPORT, [fieldName]: value });

  expect(error?.issues).toMatchObject([{ path: [fieldName] }]);
});
