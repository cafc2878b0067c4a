import { FIELD_CATEGORIES, type FieldCategory } from '@/constants/fields';
import { getCategoryFieldKeys, listFieldCategories, summarizeFields } from '@/lib/field-categories';
import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { getProfileValues } from '@/services/profile-values';
import { SELF } from '@/tests/support/builders';
import { seedPrescription } from '@/tests/support/prescription-fixtures';
import { seedMeasurement } from '@/tests/support/seed';
import { createFormatContext, createTestContext } from '@/tests/support/test-context';

test('a person has every category', () => {
  expect(listFieldCategories('child')).toEqual(FIELD_CATEGORIES);
});

test('a pet has no feet, hands, eyes or drinks category', () => {
  expect(listFieldCategories('pet')).toEqual(['body', 'food', 'basics', 'travel', 'documents']);
});

test.each<[FieldCategory, string | null]>([
  ['body', 'Waist ••••'],
  ['feet', 'Foot length 245 mm'],
  ['hands', null],
  ['eyes', 'Glasses prescription'],
  ['food', 'Peanuts'],
  ['basics', 'Phone'],
  ['documents', 'Passport'],
])('the summary of %s is %j', async (category, expected) => {
  const context = await createTestContext();
  const { db } = context;
  await seedMeasurement(context, { fieldKey: 'footLength', value: 245, unit: 'mm' });
  await seedMeasurement(context, { fieldKey: 'waist', value: 71, unit: 'cm', sensitive: true });
  await seedPrescription(context, { sphereRight: '-1', sphereLeft: '-1' });
  await savePreference(db, SELF, { category: 'allergy', text: 'Peanuts' });
  await saveDetail(db, SELF, { key: 'phone', value: '+44 7700 900142' });
  await saveDocument(db, SELF, { label: 'Passport', last4: '4821', expiresAt: '2030-05-01' });
  const values = await getProfileValues(db, SELF.profileId);

  const fieldKeys = getCategoryFieldKeys(category, 'self');

  expect(summarizeFields(fieldKeys, values, createFormatContext())).toBe(expected);
});
