import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { detailSchema, type DetailInput } from '@/lib/schemas/detail';

test('a field that is always sensitive cannot be unmarked', () => {
  const detail = detailSchema.parse({ key: 'phone', value: '0142', sensitive: false });

  expect(detail.sensitive).toBe(true);
});

test('only a repeatable field keeps its label', () => {
  const name = detailSchema.parse({ key: 'name', label: 'Alias', value: 'Alex' });
  const other = detailSchema.parse({ key: 'other', label: ' Locker ', value: '214' });

  expect([name.label, other.label]).toEqual([null, 'Locker']);
});

test.each<[string, DetailInput, string]>([
  ['a blank value', { key: 'name', value: '  ' }, 'value'],
  ['an overlong value', { key: 'address', value: 'a'.repeat(MAX_NOTE_LENGTH + 1) }, 'value'],
  ['a birthday that does not exist', { key: 'birthday', value: '1990-02-30' }, 'value'],
  ['another detail without a label', { key: 'other', label: '', value: '214' }, 'label'],
])('%s is refused', (_name, input, fieldName) => {
  expect(detailSchema.safeParse(input).error?.issues).toMatchObject([{ path: [fieldName] }]);
});
