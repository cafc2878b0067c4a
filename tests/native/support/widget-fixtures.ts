import type { WidgetContent, WidgetRow } from '@/services/app-services';

export const EMPTY_HINT = 'Choose sizes in Settings';

const ROWS: WidgetRow[] = [
  { fieldKey: 'shoeSizeEu', label: 'Shoes', value: 'EU 38.5' },
  { fieldKey: 'footLength', label: 'Foot length', value: '24.5 cm' },
  { fieldKey: 'waist', label: '腰圍', value: '70 cm' },
  { fieldKey: 'chest', label: 'Chest', value: '—' },
  { fieldKey: 'hips', label: 'Hips', value: '95 cm' },
];

export function buildWidgetFixture(rowCount: number): WidgetContent {
  return { rows: ROWS.slice(0, rowCount), emptyHint: EMPTY_HINT };
}
