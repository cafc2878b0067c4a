import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MeasurementKey } from '@/constants/fields';
import { MAX_WIDGET_FIELD_COUNT } from '@/constants/limits';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useServiceQuery } from '@/hooks/use-service-query';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { useToast } from '@/providers/toast-provider';
import { getWidgetMeasurements, setWidgetFieldSelected } from '@/services/widget';

export function useWidgetMeasurements(): UseQueryResult<CurrentMeasurements> {
  return useServiceQuery(['widgetMeasurements'], ({ db }) => getWidgetMeasurements(db));
}

/** Saves the selection, or tells the user why the field cannot be added. */
export function useSelectWidgetField(): (
  fieldKey: MeasurementKey,
  isSelected: boolean,
) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const setSelected = useServiceMutation(setWidgetFieldSelected);

  return async (fieldKey, isSelected) => {
    const refusal = await setSelected(fieldKey, isSelected);
    if (refusal === null) return;
    const text = t(`settings.widget.refusals.${refusal}`, { limit: MAX_WIDGET_FIELD_COUNT });
    showToast({ kind: 'info', text });
  };
}
