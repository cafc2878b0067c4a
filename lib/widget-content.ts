import { MAX_WIDGET_FIELD_COUNT } from '@/constants/limits';
import { isWidgetFieldKey } from '@/lib/fields';

/** Widgets are visible without unlocking, so every store calls this before it writes. */
export function assertWidgetContent(content: { rows: readonly { fieldKey: string }[] }): void {
  const rowCount = content.rows.length;
  if (rowCount > MAX_WIDGET_FIELD_COUNT) {
    throw new RangeError(
      `Widget content has too many rows: rowCount=${rowCount}, maximum=${MAX_WIDGET_FIELD_COUNT}`,
    );
  }

  const disallowedRow = content.rows.find((row) => !isWidgetFieldKey(row.fieldKey));
  if (disallowedRow) {
    throw new Error(`Widget field is not in the allow-list: fieldKey=${disallowedRow.fieldKey}`);
  }
}
