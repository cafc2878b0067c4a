import type { SizeCategory, SizeSystem, SizingGroup } from '@/constants/sizes';
import { convertSize, listSizeLabels } from '@/lib/size-conversion';

type SizeArguments = [SizeCategory, SizeSystem, SizingGroup | null, string];

function getLabels(
  ...[category, system, sizingGroup, sizeLabel]: SizeArguments
): Record<string, string> {
  const estimates = convertSize({ category, system, sizeLabel, sizingGroup });
  return Object.fromEntries(estimates.map((estimate) => [estimate.system, estimate.sizeLabel]));
}

describe('convertSize', () => {
  test.each<[...SizeArguments, Record<string, string>]>([
    ['shoes', 'JP', 'women', '24.5', { EU: '38.5', US: '8', UK: '6', CN: '245' }],
    ['shoes', 'EU', null, '42.5', { UK: '9', JP: '27', CN: '270' }],
    ['shoes', 'EU', 'men', '34', { US: '3.5', UK: '2.5', JP: '21.5', CN: '215' }],
    ['shoes', 'US', 'child', '4C', { EU: '19.5', UK: '3.5C', JP: '12', CN: '120' }],
    ['shoes', 'US', 'child', '4Y', { EU: '35.5', UK: '3.5Y', JP: '22', CN: '220' }],
    ['ring', 'US', null, '7', { EU: '54', UK: 'N½', JP: '14', CN: '14', TW: '13' }],
    ['tops', 'letter', 'men', 'M', { EU: '50', US: '38', UK: '38', JP: 'L' }],
    ['tops', 'CN', 'women', '165/88A', { letter: 'S', EU: '38', US: '6', UK: '10', JP: '13' }],
    ['tops', 'EU', 'child', '104', { US: '4T', UK: '3–4Y', JP: '100', CN: '100' }],
    ['bottoms', 'EU', 'women', '38', { letter: 'S', jeans: '27', US: '6', UK: '10', JP: 'M' }],
    ['bra', 'EU', null, '75B', { US: '34B', UK: '34B', JP: 'C75', CN: '75C' }],
  ])('converts %s %s for group %s from %s', (category, system, group, label, expected) => {
    expect(getLabels(category, system, group, label)).toEqual(expected);
  });

  test("names the recorded size's field as the only input", () => {
    const estimates = convertSize({
      category: 'shoes',
      system: 'EU',
      sizeLabel: '39',
      sizingGroup: null,
    });
    expect(estimates.map((size) => size.inputKeys)).toEqual(Array(3).fill(['shoeSizeEu']));
  });

  test.each<[...SizeArguments, string]>([
    ['shoes', 'EU', null, '38,5', '38.5'],
    ['shoes', 'EU', null, '38½', '38.5'],
    ['shoes', 'EU', null, '38 1/2', '38.5'],
    ['shoes', 'EU', null, '３８．５', '38.5'],
    ['shoes', 'EU', null, 'EU 39', '39'],
    ['shoes', 'EU', null, 'eur39.0', '39'],
    ['shoes', 'JP', null, '24.5 cm', '24.5'],
    ['shoes', 'CN', null, '24.5', '245'],
    ['shoes', 'CN', null, '35码', '225'],
    ['shoes', 'US', 'child', '10', '10C'],
    ['ring', 'UK', null, 'n 1/2', 'N½'],
    ['ring', 'UK', null, 'UK U', 'U'],
    ['ring', 'US', null, '6¾', '6.75'],
    ['ring', 'TW', null, '#12', '12'],
    ['tops', 'letter', 'men', ' m ', 'M'],
    ['tops', 'letter', 'men', '2XL', 'XXL'],
    ['tops', 'JP', 'women', 'M', '9'],
    ['tops', 'UK', 'child', '3-4', '3–4Y'],
    ['bottoms', 'jeans', 'women', 'W28 L30', '28'],
    ['bottoms', 'jeans', 'men', '31/28', '31'],
    ['bottoms', 'jeans', 'men', '32 x 34', '32'],
    ['bra', 'JP', 'women', '70 c', 'C70'],
  ])('reads %s %s for group %s typed as "%s"', (category, system, group, typed, label) => {
    const expected = getLabels(category, system, group, label);
    expect(expected).not.toEqual({});
    expect(getLabels(category, system, group, typed)).toEqual(expected);
  });

  test.each<[string, ...SizeArguments]>([
    ['an empty label', 'shoes', 'EU', 'men', ''],
    ['a size outside the chart', 'shoes', 'EU', 'men', '70'],
    ['a size between steps', 'shoes', 'EU', 'men', '39.2'],
    ["another system's name", 'shoes', 'UK', 'men', 'US 8'],
    ['a US shoe size without a group', 'shoes', 'US', null, '8'],
    ['a clothing size without a group', 'tops', 'letter', null, 'M'],
    ["a child's number that is in both size runs", 'shoes', 'UK', 'child', '4'],
    ['an age without its month marker', 'tops', 'US', 'child', '12'],
    ['a system without a size field', 'shoes', 'TW', 'men', '25'],
  ])('returns nothing for %s', (_, category, system, group, label) => {
    expect(getLabels(category, system, group, label)).toEqual({});
  });
});

describe('listSizeLabels', () => {
  test('lists labels in ascending order', () => {
    const expected = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL'];
    expect(listSizeLabels('tops', 'letter', 'men')).toEqual(expected);
  });

  test.each<SizeArguments>([
    ['shoes', 'EU', null, '34'],
    ['shoes', 'EU', 'child', '17'],
    ['shoes', 'US', 'child', '2C'],
    ['bottoms', 'jeans', 'women', '22'],
    ['tops', 'CN', 'women', '150/76A'],
    ['bra', 'JP', 'women', 'A65'],
  ])('starts %s %s for group %s at %s', (category, system, group, expected) => {
    expect(listSizeLabels(category, system, group)[0]).toBe(expected);
  });

  test.each<[SizeCategory, SizeSystem, SizingGroup | null]>([
    ['shoes', 'US', null],
    ['bottoms', 'EU', 'men'],
    ['ring', 'letter', 'women'],
  ])('is empty for %s %s and group %s, which have no chart', (category, system, group) => {
    expect(listSizeLabels(category, system, group)).toEqual([]);
  });
});
