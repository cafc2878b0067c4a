import { BUILT_IN_TEMPLATE_IDS } from '@/constants/share-templates';
import { FIELD_KEYS } from '@/lib/fields';
import { getItemSection } from '@/lib/share/checklist';
import { isItemSelected, isItemSensitive } from '@/lib/share/share-item';
import { buildFixtureChecklist, type ShareFixture } from '@/tests/support/share-fixtures';

const SENSITIVE_VALUES: Omit<ShareFixture, 'template'> = {
  profile: { displayName: 'Mia' },
  measurements: [{ fieldKey: 'footLength', sensitive: true }],
  details: [
    { key: 'name', value: 'Alex Example' },
    { key: 'phone', value: '+44 7700 900142' },
    { key: 'address', value: '1 Sample Street' },
    { key: 'birthday', value: '1990-04-07' },
    { key: 'emergencyContact', value: 'Sam, +44 7700 900388' },
    { key: 'other', label: 'Locker', value: '214', sensitive: true },
  ],
  documents: [{ label: 'Passport', last4: '4821', expiresAt: '2030-02-21' }],
};

const EVERY_TEMPLATE: [string, ShareFixture['template']][] = [
  ...BUILT_IN_TEMPLATE_IDS.map((id): [string, ShareFixture['template']] => [id, id]),
  ['custom with every field', FIELD_KEYS],
  ['custom with one field', ['height']],
];

function listSelectedIds(fixture: ShareFixture) {
  const { items } = buildFixtureChecklist(fixture);
  return items.filter((item) => isItemSelected(item, {})).map(({ id }) => id);
}

describe.each(EVERY_TEMPLATE)('the template %s', (_name, template) => {
  test('lists each sensitive value once, masked', () => {
    const { items } = buildFixtureChecklist({ template, ...SENSITIVE_VALUES });

    const rows = items.filter(isItemSensitive).map((item) => `${item.label} ${item.maskedText}`);

    expect(rows.sort()).toEqual([
      'Address •••• reet',
      'Birthday ••••',
      'Emergency contact •••• 0388',
      'Foot length ••••',
      'Locker ••••',
      'Name •••• mple',
      'Passport •••• 4821',
      'Phone •••• 0142',
      'Profile name ••••',
      'Shoe size ••••',
    ]);
  });

  test('selects no sensitive value by default', () => {
    expect(listSelectedIds({ template, ...SENSITIVE_VALUES })).toEqual([]);
  });
});

test.each<[string, ShareFixture, string[]]>([
  [
    'a recorded size, without its estimates or a field of another template',
    { template: 'gift', measurements: [{ fieldKey: 'shoeSizeEu', value: '39' }, {}] },
    ['shoeSizeEu'],
  ],
  [
    'the estimates of an unrecorded size',
    { template: 'gift', measurements: [{}] },
    ['estimate:shoes'],
  ],
  [
    'a styling record without its stylist or note',
    { template: 'stylist', styleRecord: { stylist: 'Jo', note: 'Ask Jo', photoNames: ['a.jpg'] } },
    ['visit', 'photo'],
  ],
  [
    'no styling or brand record in another template',
    { template: 'gift', styleRecord: {}, brandRecords: [{}] },
    [],
  ],
  [
    'a custom template’s fields without its name',
    { template: ['footLength'], measurements: [{}] },
    ['footLength'],
  ],
  [
    'only the fields that apply to a pet',
    {
      template: 'clothes',
      profile: { kind: 'pet' },
      measurements: [{}, { fieldKey: 'harnessSize', value: 'M' }],
    },
    ['harnessSize'],
  ],
])('selects %s', (_name, fixture, expectedIds) => {
  expect(listSelectedIds(fixture)).toEqual(expectedIds);
});

test('one marked number makes the whole prescription sensitive', () => {
  const { items } = buildFixtureChecklist({
    template: 'glasses',
    measurements: [
      { fieldKey: 'sphereRight', value: -2 },
      { fieldKey: 'sphereLeft', value: -1, sensitive: true },
    ],
  });

  expect(items.map(getItemSection)).toEqual(['sensitive']);
});

test.each<[ShareFixture['template'], boolean]>([
  ['drinks', true],
  ['emergency', false],
])('with only an emergency contact, %s is empty: %s', (template, expected) => {
  const { isTemplateEmpty } = buildFixtureChecklist({
    template,
    details: [{ key: 'emergencyContact', value: 'Sam' }],
  });

  expect(isTemplateEmpty).toBe(expected);
});
