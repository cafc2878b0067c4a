import { formatLength, formatLengthChange } from '@/lib/format/lengths';
import { createFormatContext } from '@/tests/support/test-context';

test.each([
  ['height', 182.5, 'cm', 'in', '6′ 0″'],
  ['height', 67, 'in', 'in', '5′ 7″'],
  ['height', 67.5, 'in', 'in', '5′ 7.5″'],
  ['height', 67, 'in', 'cm', '170.2 cm'],
  ['waist', 71, 'cm', 'in', '28 in'],
  ['footLength', 245, 'mm', 'in', '9.65 in'],
  ['footLength', 24.5, 'cm', 'cm', '24.5 cm'],
  ['footLength', 9.5, 'in', 'cm', '241.3 mm'],
] as const)(
  '%s of %d %s, with %s preferred, is shown as %s',
  (fieldKey, value, unit, lengthUnit, expected) => {
    expect(formatLength({ value, unit }, fieldKey, createFormatContext({ lengthUnit })).text).toBe(
      expected,
    );
  },
);

test('a length uses the decimal separator of the locale', () => {
  const format = createFormatContext({ decimalSeparator: ',' });
  expect(formatLength({ value: 85.5, unit: 'cm' }, 'chest', format).text).toBe('85,5 cm');
});

test('a change between lengths in different units is in the unit of the later one', () => {
  const change = formatLengthChange(
    { value: 172, unit: 'mm' },
    { value: 16.8, unit: 'cm' },
    'footLength',
    createFormatContext(),
  );
  expect(change).toEqual({ sign: -1, text: '0.4 cm' });
});
