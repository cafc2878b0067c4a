import { STYLE_CATEGORIES } from '@/constants/records';
import { filterRecordTypes } from '@/lib/record-types';

test.each([
  ['self', undefined, ['haircut', 'colour', 'perm', 'nails', 'lashes', 'outfit']],
  ['pet', undefined, ['haircut', 'outfit']],
  ['pet', 'nails', ['haircut', 'nails', 'outfit']],
] as const)('kind=%s with storedType=%s is offered %j', (kind, storedType, expected) => {
  expect(filterRecordTypes(STYLE_CATEGORIES, kind, storedType)).toEqual(expected);
});
