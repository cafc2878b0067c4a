import { formatMaskedDetail } from '@/lib/format/details';
import { maskText } from '@/lib/masking';
import { detailSchema, type DetailInput } from '@/lib/schemas/detail';
import { createFormatContext } from '@/tests/support/test-context';

test.each([
  ['1234567', '••••'],
  ['12345678', '•••• 5678'],
  ['1 Sample Street\nD02', '••••  D02'],
  ['👟👟👟👟', '••••'],
  ['abcdefg👟', '•••• efg👟'],
])('%j is masked as "%s"', (text, expected) => {
  expect(maskText(text)).toBe(expected);
});

test.each<[DetailInput, string]>([
  [{ key: 'phone', value: '+44 7700 900142' }, '•••• 0142'],
  [{ key: 'birthday', value: '1990-04-07' }, '••••'],
  [{ key: 'bloodType', value: 'O+' }, 'O+'],
  [{ key: 'bloodType', value: 'O+', sensitive: true }, '••••'],
])('a list shows %j as "%s"', (input, expected) => {
  expect(formatMaskedDetail(detailSchema.parse(input), createFormatContext())).toBe(expected);
});
