import { getFullScreenFontSize } from '@/lib/full-screen-item';

test.each([
  ['a short value', ['M'], 120],
  ['one long word', ['Cappuccinos'], 48],
  ['several items', ['M', 'L', 'S', 'M'], 40],
  ['a long text', ['oat milk '.repeat(40)], 28],
])('the font size of %s at a width of 350', (_name, values, expected) => {
  expect(getFullScreenFontSize(values, 350)).toBe(expected);
});
