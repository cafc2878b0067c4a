import { findMainSize, isDueForRemeasuring } from '@/lib/measurements';
import {
  buildCurrentMeasurements,
  buildProfile,
  buildStoredMeasurement,
} from '@/tests/support/builders';

describe('findMainSize', () => {
  const measurements = buildCurrentMeasurements(
    { fieldKey: 'shoeSizeEu', value: '39' },
    { fieldKey: 'shoeSizeUk', value: '6' },
  );

  test('prefers the preferred system', () => {
    expect(findMainSize(measurements, 'shoes', 'UK')?.value).toBe('6');
  });

  test('falls back to any recorded system', () => {
    expect(findMainSize(measurements, 'shoes', 'JP')?.value).toBe('39');
  });
});

test.each([
  ['child', null, 'footLength', '2026-10-09', true],
  ['child', null, 'footLength', '2026-10-10', false],
  ['child', null, 'footWidth', '2026-01-01', false],
  ['child', 'women', 'footLength', '2026-01-01', false],
  ['friend', 'child', 'footLength', '2026-01-01', true],
  ['self', null, 'footLength', '2026-01-01', false],
] as const)(
  'isDueForRemeasuring(kind=%s, group=%s, %s, %s) is %s',
  (kind, sizingGroup, fieldKey, measuredAt, expected) => {
    const measurement = buildStoredMeasurement({ fieldKey, value: 140, measuredAt });
    expect(
      isDueForRemeasuring(measurement, buildProfile({ kind, sizingGroup }), '2027-01-10'),
    ).toBe(expected);
  },
);
