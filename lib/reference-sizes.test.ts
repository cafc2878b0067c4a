import { getReferenceSizes } from '@/lib/reference-sizes';
import { buildCurrentMeasurements } from '@/tests/support/builders';

const FOOT_LENGTH = { fieldKey: 'footLength', value: 245, unit: 'mm' } as const;
const EU_SIZE = { fieldKey: 'shoeSizeEu', value: '42.5' } as const;

function getLabels(...args: Parameters<typeof getReferenceSizes>) {
  return Object.fromEntries(
    getReferenceSizes(...args).map(({ system, sizeLabel }) => [system, sizeLabel]),
  );
}

test('without a sizing group, the US size is left out', () => {
  expect(getLabels(buildCurrentMeasurements(FOOT_LENGTH), 'shoes', null)).toEqual({
    EU: '38.5',
    UK: '6',
    JP: '24.5',
    CN: '245',
  });
});

test('a recorded size replaces the estimate for its system only', () => {
  expect(getLabels(buildCurrentMeasurements(FOOT_LENGTH, EU_SIZE), 'shoes', 'women')).toEqual({
    US: '8',
    UK: '6',
    JP: '24.5',
    CN: '245',
  });
});

test('without a length, the other systems come from a recorded size', () => {
  expect(getLabels(buildCurrentMeasurements(EU_SIZE), 'shoes', 'men')).toEqual({
    US: '10',
    UK: '9',
    JP: '27',
    CN: '270',
  });
});

test('a size is converted on its stored scale, not on that of the profile', () => {
  const measurements = buildCurrentMeasurements({
    fieldKey: 'shoeSizeUs',
    value: '8',
    sizingGroup: 'women',
  });
  expect(getLabels(measurements, 'shoes', 'men').UK).toBe('6');
});

test('an adult UK size in a child’s profile is converted on the adult scale', () => {
  const measurements = buildCurrentMeasurements({ fieldKey: 'shoeSizeUk', value: '6' });
  expect(getLabels(measurements, 'shoes', 'child').JP).toBe('24.5');
});

test('an estimate lists its sensitive inputs', () => {
  const [estimate] = getReferenceSizes(
    buildCurrentMeasurements({ ...FOOT_LENGTH, sensitive: true }),
    'shoes',
    null,
  );
  expect(estimate?.sensitiveKeys).toEqual(['footLength']);
});
