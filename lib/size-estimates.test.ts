import type { SizeCategory, SizingGroup } from '@/constants/sizes';
import type { LengthsMm } from '@/lib/size-charts/chart-types';
import { estimateSizes, getEstimateInputKeys } from '@/lib/size-estimates';

function getLabels(
  category: SizeCategory,
  lengthsMm: LengthsMm,
  sizingGroup: SizingGroup | null,
): Record<string, string> {
  const estimates = estimateSizes(lengthsMm, sizingGroup).filter(
    (estimate) => estimate.category === category,
  );
  return Object.fromEntries(estimates.map(({ system, sizeLabel }) => [system, sizeLabel]));
}

describe('shoes', () => {
  test.each([
    [215, '34', '2.5', '3.5', '4.5', '21.5'],
    [225, '35.5', '3.5', '4.5', '5.5', '22.5'],
    [235, '37', '4.5', '5.5', '6.5', '23.5'],
    [245, '38.5', '6', '7', '8', '24.5'],
    [255, '40', '7', '8', '9', '25.5'],
    [270, '42.5', '9', '10', '11', '27'],
    [285, '44.5', '10.5', '11.5', '12.5', '28.5'],
    [300, '47', '12.5', '13.5', '14.5', '30'],
    [320, '50', '15', '16', '17', '32'],
    [350, '54.5', '18.5', '19.5', '20.5', '35'],
  ])('matches the adult row for %i mm', (footLength, EU, UK, usMen, usWomen, JP) => {
    const shared = { EU, UK, JP, CN: String(footLength) };
    expect(getLabels('shoes', { footLength }, 'men')).toEqual({ ...shared, US: usMen });
    expect(getLabels('shoes', { footLength }, 'women')).toEqual({ ...shared, US: usWomen });
  });

  test.each([
    [100, '17', '1.5C', '2C'],
    [120, '19.5', '3.5C', '4C'],
    [135, '22', '5.5C', '6C'],
    [160, '26', '9C', '9.5C'],
    [192, '31', '13C', '13.5C'],
    [195, '31.5', '13.5C', '1Y'],
    [200, '32.5', '1Y', '1.5Y'],
    [230, '37', '4.5Y', '5Y'],
  ])('matches the child row for %i mm', (footLength, EU, UK, US) => {
    expect(getLabels('shoes', { footLength }, 'child')).toMatchObject({ EU, UK, US });
  });

  test('rounds a tie to the larger size', () => {
    expect(getLabels('shoes', { footLength: 247.5 }, null).CN).toBe('250');
  });

  test("uses the adult chart, without a US size, above a child's range", () => {
    const expected = { EU: '42.5', UK: '9', JP: '27', CN: '270' };
    expect(getLabels('shoes', { footLength: 270 }, 'child')).toEqual(expected);
  });

  test("marks the child scale when an adult's foot is below the adult range", () => {
    expect(estimateSizes({ footLength: 210 }, 'women')).toContainEqual(
      expect.objectContaining({ system: 'US', sizeLabel: '2.5Y', sizingGroup: 'child' }),
    );
  });

  test.each([99, 351, NaN])('has no estimate for %d mm', (footLength) => {
    expect(estimateSizes({ footLength }, 'men')).toEqual([]);
  });
});

describe('rings', () => {
  test.each([
    [49.3, { EU: '49', US: '5', UK: 'J½', JP: '9', CN: '9' }],
    [51.9, { US: '6', UK: 'L½' }],
    [54.4, { US: '7', UK: 'N½' }],
    [44.2, { US: '3' }],
    [40.8, { JP: '1' }],
    [53.4, { JP: '13' }],
    [56.6, { JP: '16' }],
    [70, { UK: 'Z+1' }],
    [14 * Math.PI, { TW: '6' }],
    [17 * Math.PI, { TW: '12' }],
    [21 * Math.PI, { JP: '25', CN: '26', TW: '20' }],
  ])('matches the row for %d mm', (ringCircumference, expected) => {
    expect(getLabels('ring', { ringCircumference }, null)).toMatchObject(expected);
  });

  test('omits only the systems whose range has ended', () => {
    expect(Object.keys(getLabels('ring', { ringCircumference: 38 }, null))).toEqual(['US', 'UK']);
  });
});

describe('clothing', () => {
  test.each<[SizeCategory, SizingGroup, LengthsMm, Record<string, string>]>([
    ['tops', 'women', { chest: 880 }, { letter: 'S', EU: '38', UK: '10', US: '6', JP: '13' }],
    ['tops', 'women', { chest: 830 }, { JP: '9' }],
    ['tops', 'women', { chest: 980 }, { letter: 'M' }],
    ['tops', 'women', { chest: 1100 }, { letter: 'XL', EU: '48' }],
    ['tops', 'women', { chest: 880, height: 1650, waist: 720 }, { CN: '165/88A' }],
    ['tops', 'women', { chest: 880, height: 1650, waist: 870 }, { CN: '165/88' }],
    ['tops', 'men', { chest: 1000 }, { letter: 'M', EU: '50', US: '40', UK: '40', JP: 'L' }],
    ['tops', 'men', { chest: 960, height: 1750, waist: 870 }, { CN: '175/96B' }],
    ['bottoms', 'women', { waist: 680, hips: 935 }, { letter: 'S', EU: '38', JP: 'M' }],
    ['bottoms', 'women', { waist: 680, hips: 1035 }, { letter: 'M', EU: '42' }],
    ['bottoms', 'women', { waist: 550, hips: 885 }, { EU: '36' }],
    ['bottoms', 'women', { waist: 711, inseam: 760 }, { jeans: '28/30' }],
    ['bottoms', 'men', { waist: 810, height: 1750 }, { jeans: '32', JP: 'M', CN: '175/82' }],
    ['dresses', 'women', { chest: 880, waist: 730, hips: 935 }, { letter: 'M', EU: '40' }],
    ['tops', 'child', { height: 1040 }, { EU: '104', UK: '3–4Y', US: '4T', JP: '100' }],
    ['bottoms', 'child', { height: 1050 }, { EU: '110', UK: '4–5Y', US: '5', CN: '110' }],
    ['dresses', 'child', { height: 680 }, { EU: '68', UK: '3–6M', US: '6M', JP: '70' }],
    ['tops', 'child', { height: 1520 }, { EU: '152', UK: '11–12Y' }],
  ])('estimates %s for %s from %j', (category, sizingGroup, lengthsMm, expected) => {
    expect(getLabels(category, lengthsMm, sizingGroup)).toMatchObject(expected);
  });

  test('has no estimate when one of several lengths is above the chart', () => {
    expect(getLabels('bottoms', { waist: 680, hips: 1600 }, 'women')).toEqual({ jeans: '27' });
  });
});

describe('bras', () => {
  test.each([
    [750, 900, { EU: '75B', UK: '34B', US: '34B', JP: 'C75', CN: '75C' }],
    [730, 910, { EU: '75C', UK: '34C', US: '34C', JP: 'D75', CN: '75D' }],
    [900, 1130, { EU: '90F', UK: '40E', US: '40DDD', JP: 'F90', CN: '90F' }],
    [600, 675, { JP: 'AA60', CN: '60AA' }],
    [800, 780, {}],
  ])('estimates from underbust %i and chest %i mm', (underbust, chest, expected) => {
    expect(getLabels('bra', { underbust, chest }, 'women')).toEqual(expected);
  });
});

describe('estimate metadata', () => {
  const lengthsMm = { height: 1650, chest: 880, underbust: 750, waist: 720, footLength: 245 };

  test('has only adult shoe sizes without a sizing group', () => {
    const names = estimateSizes(lengthsMm, null).map((size) => `${size.category} ${size.system}`);
    expect(names).toEqual(['shoes EU', 'shoes UK', 'shoes JP', 'shoes CN']);
  });

  test.each([
    ['women', { EU: null, US: 'women', UK: null, JP: null, CN: null }],
    ['child', { EU: null, US: 'child', UK: 'child', JP: null, CN: null }],
  ] as const)("sets sizingGroup by the field's scale for %s", (sizingGroup, expected) => {
    const estimates = estimateSizes({ footLength: 230 }, sizingGroup);
    const groups = Object.fromEntries(estimates.map((size) => [size.system, size.sizingGroup]));
    expect(groups).toEqual(expected);
  });

  test.each([
    ['tops', 'letter', 'en13402', ['chest']],
    ['tops', 'CN', 'gbt1335', ['chest', 'height', 'waist']],
    ['bottoms', 'jeans', 'jeans', ['waist']],
    ['dresses', 'EU', 'retailClothing', ['chest', 'waist']],
    ['bra', 'EU', 'bra', ['underbust', 'chest']],
    ['shoes', 'EU', 'iso19407', ['footLength']],
  ])('names the chart and the inputs of %s %s', (category, system, chart, inputKeys) => {
    expect(estimateSizes(lengthsMm, 'women')).toContainEqual(
      expect.objectContaining({ category, system, chart, inputKeys }),
    );
  });
});

describe('getEstimateInputKeys', () => {
  test.each<[SizeCategory, SizingGroup | null, string[]]>([
    ['shoes', null, ['footLength']],
    ['ring', null, ['ringCircumference']],
    ['tops', null, []],
    ['tops', 'women', ['chest', 'height', 'waist']],
    ['bottoms', 'women', ['waist', 'hips', 'inseam', 'height', 'chest']],
    ['bottoms', 'child', ['height']],
    ['bra', 'women', ['underbust', 'chest']],
    ['dresses', 'men', []],
  ])('lists the lengths for %s and group %s', (category, sizingGroup, expected) => {
    expect(getEstimateInputKeys(category, sizingGroup)).toEqual(expected);
  });
});
