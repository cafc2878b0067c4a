import { WIDGET_FIELD_KEYS } from '@/lib/fields';
import type { MeasurementInput } from '@/lib/schemas/measurement';
import { buildWidgetContent } from '@/lib/widget-content';
import { buildCurrentMeasurements } from '@/tests/support/builders';
import { createFormatContext } from '@/tests/support/test-context';

const format = createFormatContext();

test.each<[MeasurementInput['fieldKey'], Partial<MeasurementInput>, string, string]>([
  ['footLength', { value: 245 }, 'Foot length', '245 mm'],
  ['ringCircumference', { value: 52 }, 'Finger', '52 mm'],
  ['shoeSizeUs', { value: '8', sizingGroup: 'women' }, 'Shoe size', 'US W 8'],
  ['bottomSizeJeans', { value: '28/30' }, 'Jeans', '28/30'],
])('formats %s for the widget', (fieldKey, input, label, value) => {
  const measurements = buildCurrentMeasurements({ fieldKey, ...input });

  const { rows } = buildWidgetContent([fieldKey], measurements, format);

  expect(rows).toEqual([{ fieldKey, label, value }]);
});

test('shows a dash for a size that could only be estimated', () => {
  const measurements = buildCurrentMeasurements({ fieldKey: 'footLength' });

  expect(buildWidgetContent(['shoeSizeEu'], measurements, format).rows[0]?.value).toBe('—');
});

test('shows a dash for a sensitive value', () => {
  const measurements = buildCurrentMeasurements({ fieldKey: 'footLength', sensitive: true });

  expect(buildWidgetContent(['footLength'], measurements, format).rows[0]?.value).toBe('—');
});

test('no label is longer than 12 characters', () => {
  const { rows } = buildWidgetContent(WIDGET_FIELD_KEYS, {}, format);

  expect(rows.filter(({ label }) => label.length > 12)).toEqual([]);
});
