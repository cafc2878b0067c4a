import fc from 'fast-check';

import { LENGTH_FIELDS, OPTICAL_FIELDS, type MeasurementKey } from '@/constants/fields';
import {
  CUT_TENDENCIES,
  DETAIL_KEYS,
  FITS,
  ITEM_TYPES,
  NOTICE_PERIODS,
  PREFERENCE_CATEGORIES,
  PROFILE_KINDS,
  RECORD_TYPES,
  STYLE_CATEGORIES,
  type ProfileKind,
} from '@/constants/records';
import { BUILT_IN_SCENARIO_IDS, CUSTOM_SCENARIO_ICONS } from '@/constants/scenarios';
import {
  LENGTH_UNITS,
  PREFERRED_LENGTH_UNITS,
  REGIONAL_SIZE_SYSTEMS,
  SIZE_SYSTEMS,
  SIZING_GROUPS,
} from '@/constants/sizes';
import {
  FIELD_KEYS,
  getPreferenceFieldKey,
  isFieldApplicable,
  isLengthKey,
  isOpticalKey,
  MEASUREMENT_KEYS,
  WIDGET_FIELD_KEYS,
} from '@/lib/fields';
import { convertLength } from '@/lib/length';
import { documentSchema } from '@/lib/schemas/document';
import { measurementSchema } from '@/lib/schemas/measurement';

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const YAML_LOOKALIKES = [
  'No',
  'null',
  '~',
  'true',
  '0042',
  '39',
  '1e3',
  '- a',
  'a: b',
  '#1',
  '*x',
  '---',
  '"',
  "'",
  '|',
  'a\n\n b',
  'a\tb',
  'a\rb',
  'a\u0085b',
  'a\u2028b',
  'a\u007fb',
  'a\uffffb',
  '\\n',
  '優衣庫',
];

const text = fc
  .oneof(fc.constantFrom(...YAML_LOOKALIKES), fc.string(), fc.string({ unit: 'binary' }))
  .map((value) => value.replaceAll('\0', '').trim())
  .filter((value) => value !== '');
const date = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString().slice(0, 10));
const photos = fc.array(fc.uint8Array({ minLength: 1 }), { maxLength: 2 });
const fieldKeys = fc.subarray(FIELD_KEYS, { minLength: 1, maxLength: 4 });
const sizingGroup = fc.constantFrom(...SIZING_GROUPS);

function createList<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.array(arbitrary, { maxLength: 3 });
}

function createMeasurementValue(fieldKey: MeasurementKey): fc.Arbitrary<object> {
  if (isLengthKey(fieldKey)) {
    const { minMm, maxMm } = LENGTH_FIELDS[fieldKey];
    return fc
      .tuple(fc.double({ min: minMm, max: maxMm, noNaN: true }), fc.constantFrom(...LENGTH_UNITS))
      .map(([value, unit]) => ({ value: convertLength({ value, unit: 'mm' }, unit), unit }));
  }
  if (!isOpticalKey(fieldKey)) return fc.record({ value: text, sizingGroup });
  const { min, max, step } = OPTICAL_FIELDS[fieldKey];
  return fc
    .nat(Math.floor((max - min) / step))
    .map((index) => ({ value: (min + index * step).toFixed(2) }));
}

function createMeasurement(kind: ProfileKind) {
  return fc
    .constantFrom(
      ...MEASUREMENT_KEYS.filter(
        (key) => isFieldApplicable(key, kind) && !/^(axis|cylinder)/.test(key),
      ),
    )
    .chain((fieldKey) =>
      fc
        .tuple(createMeasurementValue(fieldKey), date, fc.boolean())
        .map(([value, measuredAt, sensitive]) => ({ fieldKey, ...value, measuredAt, sensitive })),
    )
    .filter((input) => measurementSchema.safeParse(input).success)
    .map((input) => measurementSchema.parse(input));
}

/** A cylinder is saved together with its axis. */
const prescription = fc
  .tuple(createMeasurementValue('cylinderLeft'), createMeasurementValue('axisLeft'), date)
  .map(([cylinder, axis, measuredAt]) => ({
    lensType: 'glasses' as const,
    measuredAt,
    sensitive: false,
    measurements: [
      measurementSchema.parse({ fieldKey: 'cylinderLeft', ...cylinder, measuredAt }),
      measurementSchema.parse({ fieldKey: 'axisLeft', ...axis, measuredAt }),
    ],
  }));

function createDetail(kind: ProfileKind) {
  return fc
    .constantFrom(...DETAIL_KEYS.filter((key) => isFieldApplicable(key, kind)))
    .chain((key) =>
      fc.record({
        key: fc.constant(key),
        label: text,
        value: key === 'birthday' ? date : text,
        sensitive: fc.boolean(),
      }),
    );
}

const document = fc
  .record({
    label: text,
    last4: fc.option(fc.stringMatching(/^[0-9A-Z]{4}$/)),
    expiresAt: date,
    noticePeriod: fc.constantFrom(...NOTICE_PERIODS),
  })
  .filter((input) => documentSchema.safeParse(input).success);

const brandRecord = fc.record({
  brand: text,
  itemName: fc.option(text),
  itemType: fc.constantFrom(...ITEM_TYPES),
  size: text,
  sizeSystem: fc.option(fc.constantFrom(...SIZE_SYSTEMS)),
  sizingGroup,
  fit: fc.constantFrom(...FITS),
  cutTendency: fc.option(fc.constantFrom(...CUT_TENDENCIES)),
  suggestedNextSize: fc.option(text),
  purchasedAt: fc.option(date),
  price: fc.option(fc.constantFrom('0', '19,90', '1,299.00', '1299')),
  currency: fc.option(fc.constantFrom('EUR', 'twd')),
  note: fc.option(text),
  photos,
});

const styleRecord = fc.record({
  category: fc.constantFrom(...STYLE_CATEGORIES),
  date,
  shop: fc.option(text),
  stylist: fc.option(text),
  colourCode: fc.option(text),
  satisfaction: fc.option(fc.integer({ min: 1, max: 5 })),
  nextTimeChange: fc.option(text),
  note: fc.option(text),
  photos,
});

function createProfileData(kind: ProfileKind) {
  const categories = PREFERENCE_CATEGORIES.filter((category) =>
    isFieldApplicable(getPreferenceFieldKey(category), kind),
  );
  return fc.record({
    profile: fc.record({
      kind: fc.constant(kind),
      displayName: text,
      sizingGroup: fc.option(sizingGroup),
    }),
    measurements: fc.array(createMeasurement(kind), { maxLength: 8 }),
    preferences: createList(fc.record({ category: fc.constantFrom(...categories), text })),
    details: fc.uniqueArray(createDetail(kind), { selector: ({ key }) => key, maxLength: 4 }),
    documents: createList(document),
    brandRecords: createList(brandRecord),
    styleRecords: createList(styleRecord),
  });
}

export const userDataArbitrary = fc.record({
  self: createProfileData('self'),
  prescriptions: createList(prescription),
  others: createList(
    fc.constantFrom(...PROFILE_KINDS.filter((kind) => kind !== 'self')).chain(createProfileData),
  ),
  customScenarios: createList(
    fc.record({
      title: text.filter((title) => !title.includes('\r')),
      icon: fc.constantFrom(...CUSTOM_SCENARIO_ICONS),
      fieldKeys,
      recordTypes: fc.subarray([...RECORD_TYPES]),
    }),
  ),
  hiddenScenarioIds: fc.shuffledSubarray([...BUILT_IN_SCENARIO_IDS, 'custom-0']),
  templates: createList(fc.record({ name: text, fieldKeys })),
  settings: fc.record({
    lengthUnit: fc.option(fc.constantFrom(...PREFERRED_LENGTH_UNITS)),
    sizeSystem: fc.option(fc.constantFrom(...REGIONAL_SIZE_SYSTEMS)),
    widgetFieldKeys: fc.shuffledSubarray(WIDGET_FIELD_KEYS, { maxLength: 4 }),
  }),
});

export type GeneratedUserData = ValueOf<typeof userDataArbitrary>;
