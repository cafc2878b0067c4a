import fc from 'fast-check';

import { parsePrice } from '@/lib/price';

test.each([
  ['19,90', '19.90'],
  ['1,299.00', '1299.00'],
  ['0', '0'],
  ['1.299,00', '1299.00'],
  ['1 299,5', '1299.50'],
  ['1,299,000', '1299000'],
  ['1,29,999.00', '129999.00'],
  ['€19.9', '19.90'],
  ['NT$ 350', '350'],
  ['１９９０円', '1990'],
  ['.5', '0.50'],
  ['019.', '19'],
])('reads %j as %j', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each(['1,299', '1.299', '-5', 'free', '.', '1.2.3', '19.9999', '1e3'])(
  'rejects %j',
  (text) => {
    expect(parsePrice(text)).toBeNull();
  },
);

test('a parsed price parses to itself', () => {
  fc.assert(
    fc.property(fc.nat(), (cents) => {
      const price = (cents / 100).toFixed(2);
      expect(parsePrice(price)).toBe(price);
    }),
    { seed: 1 },
  );
});
