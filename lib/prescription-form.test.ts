import { formatPrescription } from '@/lib/format/prescriptions';
import {
  createPrescriptionFormSchema,
  getPrescriptionForm,
  type PrescriptionFormValues,
} from '@/lib/prescription-form';
import { createErrorMap } from '@/lib/schemas/issues';
import { buildPrescription } from '@/tests/support/prescription-fixtures';
import { createFormatContext } from '@/tests/support/test-context';

const format = createFormatContext();

function getErrors(texts: PrescriptionFormValues['texts']) {
  const { error } = createPrescriptionFormSchema('glasses').safeParse(
    { texts, measuredAt: '2026-03-16', sensitive: false },
    { error: createErrorMap(format.t) },
  );
  const issues = error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [String(path.at(-1)), message]));
}

test.each([
  ['-2.25', '−2.25'],
  ['−2,25', '−2.25'],
  ['－２．２５', '−2.25'],
  ['+0.5', '+0.50'],
  ['0', '0.00'],
  ['-0', '0.00'],
  ['plano', '0.00'],
])('a sphere typed as %s is displayed as %s', (text, expected) => {
  const prescription = buildPrescription({ sphereRight: text });

  const form = getPrescriptionForm('glasses', prescription, '2027-01-10', format);

  expect(form.texts.sphereRight).toBe(expected);
});

test('0 is stored, while an empty input and a lone sign are not', () => {
  const { measurements } = buildPrescription({ sphereRight: '0', sphereLeft: '−', addRight: ' ' });

  expect(measurements).toMatchObject([{ fieldKey: 'sphereRight', value: 0 }]);
});

test.each([
  [{ sphereRight: '-350' }, 'sphereRight', 'Did you mean −3.50?'],
  [{ sphereRight: '350' }, 'sphereRight', '−3.50 (short-sighted) or +3.50'],
  [{ sphereRight: '2.25' }, 'sphereRight', 'Choose − or +'],
  [{ sphereRight: '-2.3' }, 'sphereRight', 'in steps of 0.25'],
  [{ sphereRight: 'abc' }, 'sphereRight', '−30.00 to +30.00'],
  [{ cylinderLeft: '-0.5' }, 'axisLeft', 'A cylinder needs its axis'],
  [{ axisRight: '90' }, 'cylinderRight', 'An axis needs its cylinder'],
  [{ cylinderRight: '-1', axisRight: '181' }, 'axisRight', '0 to 180'],
  [{ pupillaryDistance: '6.2' }, 'pupillaryDistance', '35 to 85'],
  [{}, 'sphereRight', 'at least one value'],
])('%j is refused at %s with "%s"', (texts, fieldKey, message) => {
  expect(getErrors(texts)).toEqual({ [fieldKey]: expect.stringContaining(message) });
});

test.each([
  ['a cylinder of 0 without an axis', { cylinderRight: '0' }],
  ['an axis of 0', { cylinderRight: '-1', axisRight: '0' }],
  ['an unsigned addition', { addRight: '1.5' }],
  ['a pupillary distance alone', { pupillaryDistanceRight: '31', pupillaryDistanceLeft: '30,5' }],
])('%s is accepted', (_name, texts) => {
  expect(getErrors(texts)).toEqual({});
});

test('a form opened in a German locale and saved unchanged gives the stored values', () => {
  const stored = buildPrescription(
    { contactPowerLeft: '-1.75', contactBaseCurveLeft: '8.65', contactDiameterLeft: '14.2' },
    { lensType: 'contacts' },
  );
  const germanFormat = createFormatContext({ decimalSeparator: ',' });

  const form = getPrescriptionForm('contacts', stored, stored.measuredAt, germanFormat);

  expect(createPrescriptionFormSchema('contacts').parse(form)).toEqual(stored);
});

test('the clipboard text has a line for each eye and leaves out blank values', () => {
  const prescription = buildPrescription({
    sphereRight: '-2.25',
    cylinderRight: '-0.5',
    axisRight: '175',
    sphereLeft: '0',
    pupillaryDistance: '62',
  });

  expect(formatPrescription(prescription, format).split('\n')).toEqual([
    'Glasses prescription',
    'OD: SPH −2.25 · CYL −0.50 · AXIS 175°',
    'OS: SPH 0.00',
    'PD 62 mm',
    'Prescribed 16 Mar 2026',
  ]);
});
