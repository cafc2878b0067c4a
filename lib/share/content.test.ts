import { buildShareContent } from '@/lib/share/content';
import { isItemSelected, type SelectionChanges } from '@/lib/share/share-item';
import { formatShareText } from '@/lib/share/text';
import {
  buildFixtureChecklist,
  CUSTOM_TEMPLATE_NAME,
  type ShareFixture,
} from '@/tests/support/share-fixtures';

const NAMED_CHILD: ShareFixture = {
  template: ['footLength', 'name'],
  profile: { kind: 'child', displayName: 'Mia' },
  measurements: [{}],
  details: [{ key: 'name', value: 'Mia Example' }],
};

function buildContent(fixture: ShareFixture, changes: SelectionChanges = {}) {
  const { template, items, format } = buildFixtureChecklist(fixture);
  const selectedItems = items.filter((item) => isItemSelected(item, changes));
  const content = buildShareContent(template, selectedItems, format);
  return { content, text: formatShareText(content, format.t) };
}

test('the text is a heading, then one block for each kind of value', () => {
  const { text } = buildContent({
    template: 'gift',
    measurements: [
      { fieldKey: 'topSizeLetter', value: 'M' },
      { fieldKey: 'shoeSizeUs', value: '8', sizingGroup: 'women' },
    ],
    preferences: [{ category: 'gift', text: 'Linen, silver' }],
  });

  expect(text).toBe(
    'Gift sizes\nJanuary 2027\n\nTop size: M\nShoe size: US women 8\n\nGift ideas: Linen, silver',
  );
});

test.each<[string, ShareFixture, string | RegExp]>([
  [
    'an estimate, marked',
    { template: 'gift', measurements: [{}] },
    /Shoe size: ≈ EU 38\.5, .* \(estimated\)$/,
  ],
  [
    'several allergies as a list',
    {
      template: 'food',
      preferences: [
        { category: 'allergy', text: 'Peanuts' },
        { category: 'allergy', text: 'Sesame' },
      ],
    },
    'Allergies:\n• Peanuts\n• Sesame',
  ],
  [
    'a prescription by eye, with a zero power and its own date',
    {
      template: 'glasses',
      measurements: [
        { fieldKey: 'sphereRight', value: -2.25 },
        { fieldKey: 'cylinderRight', value: -0.5 },
        { fieldKey: 'axisRight', value: 175 },
        { fieldKey: 'sphereLeft', value: 0 },
      ],
    },
    'Glasses prescription:\nRight: SPH −2.25, CYL −0.50, AXIS 175°\nLeft: SPH 0.00\nPrescribed 3 Nov 2026',
  ],
  [
    'the size noted for a brand',
    { template: 'clothes', brandRecords: [{ sizeSystem: 'EU', suggestedNextSize: '40' }] },
    'Sizes by brand:\n• Nike (Shoes): EU 40',
  ],
  [
    'the size that a brand was too tight in',
    { template: 'clothes', brandRecords: [{ sizeSystem: 'EU', fit: 'tooTight' }] },
    'Nike (Shoes): A size up from EU 39',
  ],
  [
    'a styling record',
    { template: 'stylist', styleRecord: { satisfaction: 4, nextTimeChange: 'Longer' } },
    'Satisfaction: 4 of 5\n\nLast visit: Haircut · 5 Dec 2026\n\nNext time: Longer',
  ],
  [
    'placeholder syntax in a value as it was typed',
    {
      template: 'drinks',
      preferences: [{ category: 'drink', text: '{{label}} $t(common.add) <b>' }],
    },
    'Drinks: {{label}} $t(common.add) <b>',
  ],
])('the text shows %s', (_name, fixture, expected) => {
  expect(buildContent(fixture).text).toMatch(expected);
});

test('no name is in the content or the file name by default', () => {
  const { content } = buildContent(NAMED_CHILD);

  expect(JSON.stringify(content)).not.toContain('Mia');
});

test.each([
  ['profileName', 'Good to know\nMia · January 2027', true],
  ['name', 'Good to know\nMia Example · January 2027', true],
  ['title', `${CUSTOM_TEMPLATE_NAME}\nJanuary 2027`, false],
])('selecting %s puts it in the heading', (itemId, expectedHeading, isSensitive) => {
  const { content, text } = buildContent(NAMED_CHILD, { [itemId]: true });

  expect(text).toBe(`${expectedHeading}\n\nFoot length: 245 mm`);
  expect(content.isSensitive).toBe(isSensitive);
});

test('a title alone is not a field to share', () => {
  const { content } = buildContent(NAMED_CHILD, { title: true, footLength: false });

  expect(content.fieldCount).toBe(0);
});

test.each([
  [true, 'a.jpg'],
  [false, null],
])('with the photo selected: %s, the card shows %s', (isSelected, expected) => {
  const { content } = buildContent(
    { template: 'stylist', styleRecord: { photoNames: ['a.jpg', 'b.jpg'] } },
    { photo: isSelected },
  );

  expect(content.photoName).toBe(expected);
});

test.each([
  ['8', 1, 0],
  ['8, or 8.5 with thick socks', 0, 1],
])('the size "%s" makes %i tile and %i paragraph', (value, tileCount, paragraphCount) => {
  const { content } = buildContent({
    template: 'gift',
    measurements: [{ fieldKey: 'shoeSizeUs', value, sizingGroup: 'women' }],
  });

  expect([content.tiles.length, content.paragraphs.length]).toEqual([tileCount, paragraphCount]);
});
