import fc from 'fast-check';

import { LENGTH_FIELDS } from '@/constants/fields';
import { SIZE_CATEGORIES, SIZING_GROUPS } from '@/constants/sizes';
import { findSizeKey } from '@/lib/fields';
import { listCharts } from '@/lib/size-charts';
import type { SizeChart } from '@/lib/size-charts/chart-types';
import { normalizeLabel } from '@/lib/size-charts/labels';
import { convertSize } from '@/lib/size-conversion';
import { estimateSizes } from '@/lib/size-estimates';

const PARAMETERS = { seed: 19407, numRuns: 300 };

const CHARTS = [
  ...new Set(
    SIZING_GROUPS.flatMap((group) =>
      SIZE_CATEGORIES.flatMap((category) => listCharts(category, group)),
    ),
  ),
];

const groupArbitrary = fc.constantFrom(...SIZING_GROUPS, null);

const lengthsArbitrary = fc.record(
  {
    height: fc.integer({ min: 400, max: 2100 }),
    chest: fc.integer({ min: 600, max: 1500 }),
    underbust: fc.integer({ min: 550, max: 1200 }),
    waist: fc.integer({ min: 450, max: 1300 }),
    hips: fc.integer({ min: 700, max: 1500 }),
    inseam: fc.integer({ min: 600, max: 1000 }),
    footLength: fc.integer({ min: 100, max: 350 }),
    ringCircumference: fc.integer({ min: 30, max: 90 }),
  },
  { requiredKeys: [] },
);

function findLabelAfterRoundTrip({ lookup }: SizeChart, label: string): string | undefined {
  return lookup.findSize(lookup.findLengths(normalizeLabel(label)) ?? {})?.sizeLabel;
}

describe.each(CHARTS)('$category $system chart for group $sizingGroup', (chart) => {
  const { labels, inputKeys, findSize } = chart.lookup;

  test('has a size field', () => {
    expect(findSizeKey(chart.category, chart.system)).toBeDefined();
  });

  test('maps every label to lengths that give the same label', () => {
    // A GB/T label stands for one girth, and its body-type letter needs two.
    const expected = labels.map((label) => (chart.id === 'gbt1335' ? label.slice(0, -1) : label));
    expect(labels.map((label) => findLabelAfterRoundTrip(chart, label))).toEqual(expected);
  });

  test.each([0, 3000])('has no size when every length is %i mm', (lengthMm) => {
    expect(findSize(Object.fromEntries(inputKeys.map((key) => [key, lengthMm])))).toBeNull();
  });
});

describe.each(CHARTS.filter((chart) => chart.id !== 'gbt1335' && chart.id !== 'bra'))(
  '$category $system scale for group $sizingGroup',
  ({ lookup }) => {
    test.each(lookup.inputKeys)('never gives a smaller size for a larger %s', (key) => {
      const { minMm, maxMm } = LENGTH_FIELDS[key];
      const lengthArbitrary = fc.integer({ min: minMm, max: maxMm });
      const property = fc.property(fc.array(lengthArbitrary, { minLength: 20 }), (lengthsMm) => {
        const indexes = [...lengthsMm]
          .sort((first, second) => first - second)
          .flatMap((lengthMm) => lookup.findSize({ [key]: lengthMm }) ?? [])
          .map((match) => lookup.labels.indexOf(match.sizeLabel));
        expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
      });
      fc.assert(property, { ...PARAMETERS, numRuns: 30 });
    });
  },
);

describe('any estimate', () => {
  test('is reproduced from its inputKeys alone', () => {
    const property = fc.property(lengthsArbitrary, groupArbitrary, (lengthsMm, group) => {
      for (const estimate of estimateSizes(lengthsMm, group)) {
        const inputs = Object.entries(lengthsMm).filter(([key]) =>
          estimate.inputKeys.some((inputKey) => inputKey === key),
        );
        expect(estimateSizes(Object.fromEntries(inputs), group)).toContainEqual(estimate);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  test('made without a group holds for both adult groups', () => {
    const property = fc.property(lengthsArbitrary, (lengthsMm) => {
      const expected: unknown = expect.arrayContaining(estimateSizes(lengthsMm, null));
      expect(estimateSizes(lengthsMm, 'women')).toEqual(expected);
      expect(estimateSizes(lengthsMm, 'men')).toEqual(expected);
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('any typed label', () => {
  test('converts without throwing, and never to its own system', () => {
    const labelArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.nat(60).map(String));
    const property = fc.property(
      fc.constantFrom(...CHARTS),
      labelArbitrary,
      groupArbitrary,
      ({ category, system }, sizeLabel, sizingGroup) => {
        const estimates = convertSize({ category, system, sizeLabel, sizingGroup });
        expect(estimates.map((estimate) => estimate.system)).not.toContain(system);
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
