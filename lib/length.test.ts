import fc from 'fast-check';

import { LENGTH_UNITS } from '@/constants/sizes';
import { convertLength, parseLength } from '@/lib/length';

describe('parseLength', () => {
  test.each([
    ['85,5', 85.5],
    ['85.5', 85.5],
    [' 85.5 cm ', 85.5],
    ['８５．５', 85.5],
    ['32 1/2', 32.5],
    ['32½', 32.5],
    ['32 ½', 32.5],
    ['32-1/2', 32.5],
    ['32.', 32],
    [',5', 0.5],
    ['85.5CM', 85.5],
    ['85.5 公分', 85.5],
    ['1,75 m', 175],
  ])('reads %j as %d cm', (text, value) => {
    expect(parseLength(text, 'cm')).toEqual({ value, unit: 'cm' });
  });

  test.each([
    ['32.5"', 32.5],
    ['32.5″', 32.5],
    ['32½ in', 32.5],
    [`5'7"`, 67],
    ['5’7”', 67],
    ['5 ft 7', 67],
    ['5′ 7″', 67],
    [`5'7''`, 67],
    ['5 feet 7 inches', 67],
    [`6'`, 72],
    [`5' 7 1/2"`, 67.5],
  ])('reads %j as %d in, whichever unit is selected', (text, value) => {
    expect(parseLength(text, 'mm')).toEqual({ value, unit: 'in' });
  });

  test.each([
    '1,234.5',
    '1,234',
    '12-14',
    'abc',
    '0',
    '-3',
    '',
    '1e3',
    '32 5',
    '28/30',
    '1/0',
    `5'12"`,
    '5.7 ft',
    '1.2.3',
    '70 kg',
  ])('rejects %j', (text) => {
    expect(parseLength(text, 'cm')).toBeNull();
  });

  test('reads any two-decimal number with either separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 300_000 }),
        fc.constantFrom('.', ','),
        fc.constantFrom(...LENGTH_UNITS),
        (hundredths, separator, unit) => {
          const text = String(hundredths / 100).replace('.', separator);
          expect(parseLength(text, unit)).toEqual({ value: hundredths / 100, unit });
        },
      ),
      { seed: 1 },
    );
  });
});

test('convertLength has no floating-point error', () => {
  expect(convertLength({ value: 24.3, unit: 'cm' }, 'mm')).toBe(243);
});
