import { getRepeatBrandForm } from '@/lib/brand-record-form';
import { buildStoredBrandRecord } from '@/tests/support/builders';
import { createFormatContext } from '@/tests/support/test-context';

test.each([
  [null, '39'],
  ['39.5', '39.5'],
  ['XL', 'XL'],
  ['UK 6', ''],
  ['half a size up', ''],
])('"Bought again" with suggestedNextSize=%j prefills size=%j', (suggestedNextSize, expected) => {
  const source = buildStoredBrandRecord({ size: '39', sizeSystem: 'EU', suggestedNextSize });

  expect(getRepeatBrandForm(source, createFormatContext()).size).toBe(expected);
});
