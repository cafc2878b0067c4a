import { getStyleCategoryChoices } from '@/lib/style-record-form';

test.each([
  ['self', undefined, ['haircut', 'colour', 'perm', 'nails', 'lashes', 'outfit']],
  ['pet', undefined, ['haircut', 'colour', 'perm', 'outfit']],
  ['pet', 'nails', ['haircut', 'colour', 'perm', 'nails', 'outfit']],
] as const)('kind=%s with initialCategory=%s is offered %j', (kind, initialCategory, expected) => {
  expect(getStyleCategoryChoices(kind, initialCategory)).toEqual(expected);
});
