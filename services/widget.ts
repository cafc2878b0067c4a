import type { MeasurementKey } from '@/constants/fields';
import { SELF_PROFILE_ID } from '@/constants/records';
import { WIDGET_FIELD_KEYS } from '@/lib/fields';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { getWidgetRefusal, type WidgetRefusal } from '@/lib/widget-content';
import type { Database } from '@/services/database/tables';
import { getCurrentMeasurements } from '@/services/measurements';
import type { ServiceContext } from '@/services/service-context';
import { getSettings, updateSettings } from '@/services/settings';

/** The widget reads the self profile, whichever profile is active. */
export function getWidgetMeasurements(db: Database): Promise<CurrentMeasurements> {
  return getCurrentMeasurements(db, SELF_PROFILE_ID, WIDGET_FIELD_KEYS);
}

/** Resolves to the reason for a refusal, or to null once the selection is saved. */
export function setWidgetFieldSelected(
  { db, keyValueStore }: ServiceContext,
  fieldKey: MeasurementKey,
  isSelected: boolean,
): Promise<WidgetRefusal | null> {
  // Holding the one connection queues a second tap, which would overwrite the first one's change.
  return db.connection().execute(async (connection) => {
    const { widgetFieldKeys } = await getSettings(keyValueStore);
    const otherKeys = widgetFieldKeys.filter((key) => key !== fieldKey);
    if (isSelected) {
      const refusal = getWidgetRefusal(
        fieldKey,
        otherKeys,
        await getWidgetMeasurements(connection),
      );
      if (refusal) return refusal;
    }

    await updateSettings(keyValueStore, {
      widgetFieldKeys: isSelected ? [...otherKeys, fieldKey] : otherKeys,
    });
    return null;
  });
}
