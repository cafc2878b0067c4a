import { OPTICAL_FIELDS, type OpticalKey } from '@/constants/fields';
import {
  getPowerSign,
  isOpticalValueValid,
  parseOpticalValue,
  removePowerSign,
} from '@/lib/optical';

test.each<[OpticalKey, string, number | null]>([
  ['sphereRight', '- 2.25 D', -2.25],
  ['sphereRight', 'PL', 0],
  ['sphereRight', '-0.00', 0],
  ['sphereRight', '--2', null],
  ['axisRight', '175°', 175],
  ['axisRight', 'plano', null],
  ['pupillaryDistance', '62,5 mm', 62.5],
  ['pupillaryDistance', '31/31', null],
])('%s typed as "%s" parses to %s', (key, text, expected) => {
  expect(parseOpticalValue(text, OPTICAL_FIELDS[key])).toBe(expected);
});

test.each<[OpticalKey, number, boolean]>([
  ['sphereRight', -30, true],
  ['sphereRight', -30.25, false],
  ['sphereRight', 1.1, false],
  ['addRight', 0, false],
  ['contactBaseCurveRight', 8.65, true],
  ['contactDiameterRight', 14.3, true],
])('validity of %s with value %d is %s', (key, value, expected) => {
  expect(isOpticalValueValid(value, OPTICAL_FIELDS[key])).toBe(expected);
});

test.each([
  ['-2.25', '−', '2.25'],
  [' − 2', '−', '2'],
  ['＋1', '+', '1'],
  ['−', '−', ''],
  ['2.25', null, '2.25'],
])('"%s" has sign %s and magnitude "%s"', (text, sign, magnitude) => {
  expect([getPowerSign(text), removePowerSign(text)]).toEqual([sign, magnitude]);
});
