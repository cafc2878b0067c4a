import { BACKUP_V1_DATA } from '@/tests/fixtures/backup-v1-data';
import { editFixture, getFailure, inspectContent } from '@/tests/support/backup-helpers';

const SELF = 'Profile 1 (self)';

describe('a text file edited by hand', () => {
  test.each([
    ["size: '39'", 'size: 39'],
    ["last4: '0042'", 'last4: 0042'],
    ["brand: 'No'", 'brand: No'],
    ["suggestedNextSize: '39.50'", 'suggestedNextSize: 39.50'],
    ["price: '19.90'", 'price: 19.90'],
    ['value: 28.5', 'value: 28,5'],
    ['satisfaction: 4', 'satisfaction: 4.0'],
    ['2026-12-24T12:00:00.000Z', '2026-12-24 13:00:00+0100'],
    ['sensitive: true', 'sensitive: Yes'],
    ['fit: justRight', 'fit: justRight\n        cutTendency:\n        note: null'],
    ["exportedAt: '2026-12-24T12:00:00.000Z'", 'exportedAt: 2026-12-24T20:00:00+08:00'],
  ])('reads %j written as %j as the same data', async (original, edited) => {
    expect((await inspectContent(editFixture(original, edited))).content).toEqual(BACKUP_V1_DATA);
  });

  test('keeps a whole history private when only one of its rows is marked', async () => {
    const { content } = await inspectContent(editFixture('sensitive: true', 'sensitive: false'));

    expect(content.profiles[0]?.measurements[0]).toMatchObject({
      fieldKey: 'waist',
      sensitive: true,
    });
  });

  test('keeps a phone number sensitive whatever the file says', async () => {
    const text = editFixture('4567\n        sensitive: true', '4567\n        sensitive: false');

    const { content } = await inspectContent(text);

    expect(content.profiles[0]?.details[0]).toMatchObject({ key: 'phone', sensitive: true });
  });

  test('gives a record without createdAt the time of the import', async () => {
    const text = editFixture(
      '    preferences:\n',
      '    preferences:\n      - {category: gift, text: Books}\n',
    );

    const { content } = await inspectContent(text);

    expect(content.profiles[0]?.preferences[0]?.createdAt).toMatch(/^2027-01-/);
  });

  test.each([
    [
      'fit: justRight',
      'fit: snug',
      [SELF, 'Brand record 2 (優衣庫)', 'fit'],
      /tooTight, slightlyTight/,
    ],
    [
      'itemName:',
      'itemname:',
      [SELF, 'Brand record 1 (No)', 'itemname'],
      /doesn’t know this field/,
    ],
    ["last4: '0042'", 'last4: X1230042', [SELF, 'Document 1', 'last4'], /exactly four/],
    [
      'label: Passport',
      'label: Passport 12345678',
      [SELF, 'Document 1', 'label'],
      /Leave the document number out/,
    ],
    ['value: 71', 'value: -3', [SELF, 'Measurement 2 (waist)', 'value'], /Enter one number/],
    ["'2026-02-01'", '2026-02-30', [SELF, 'Measurement 1 (waist)', 'measuredAt'], /real date/],
    [
      "'2026-02-01'",
      '2026-11-03',
      [SELF, 'Measurement 2 (waist)', 'measuredAt'],
      /already has an entry/,
    ],
    [
      'sphereRight',
      'cylinderRight',
      [SELF, 'Measurement 4 (cylinderRight)', 'value'],
      /needs an axis/,
    ],
    ['sphereLeft', 'axisLeft', [SELF, 'Measurement 5 (axisLeft)', 'value'], /needs a cylinder/],
    ['key: address', 'key: phone', [SELF, 'Detail 2 (phone)', 'key'], /only one/],
    [
      'fieldKey: harnessSize',
      'fieldKey: shoeSizeEu',
      ['Profile 2 (Biscuit)', 'Measurement 1 (shoeSizeEu)', 'fieldKey'],
      /pet’s profile doesn’t/,
    ],
    [
      'kind: pet',
      'kind: child',
      ['Profile 2 (Biscuit)', 'Measurement 1 (harnessSize)', 'fieldKey'],
      /Only a pet/,
    ],
    ['kind: self', 'kind: friend\n    displayName: Ann', ['profiles'], /Exactly one profile/],
    ['profiles:\n', 'profiles:\n  - kind: self\n', ['profiles'], /Exactly one profile/],
    [
      '- shoe.jpg',
      '- ../shoe.jpg',
      [SELF, 'Brand record 1 (No)', 'Photo 1'],
      /can’t include a folder/,
    ],
    ['builtIn: rings', 'builtIn: shoes', ['Scenario 5', 'builtIn'], /listed twice/],
    ['builtIn: rings', 'hidden: true', ['Scenario 5'], /either/],
    ['- shoeSizeUs', '- phone', ['settings', 'Field 1'], /isn’t a value/],
    [
      'settings:\n',
      'settings:\n  lockEnabled: false\n',
      ['settings', 'lockEnabled'],
      /doesn’t know/,
    ],
    [
      'settings:\n',
      'entitlement: {premiumActive: true}\nsettings:\n',
      ['entitlement'],
      /doesn’t know/,
    ],
    ["'2026-12-24T12:00:00.000Z'", 'yesterday', ['exportedAt'], /Write the time/],
  ])(
    'names the record and field when %j becomes %j',
    async (original, edited, location, message) => {
      expect(await getFailure(editFixture(original, edited))).toEqual({
        cause: 'invalid',
        issues: [{ location, message: expect.stringMatching(message) }],
        issueCount: 1,
      });
    },
  );

  test('may hold a cylinder of 0 without an axis', async () => {
    expect(await getFailure(editFixture('sphereLeft', 'cylinderLeft'))).toBeNull();
  });

  test('names the line of a syntax error', async () => {
    expect(await getFailure(editFixture('kind: self', 'kind: self: me'))).toEqual({
      cause: 'syntax',
      line: 5,
    });
  });
});
