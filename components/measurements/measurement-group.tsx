import { useState, type ReactNode } from 'react';

import { MeasurementRow } from '@/components/measurements/measurement-row';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { AddRow } from '@/components/values/add-row';
import type { MeasurementKey } from '@/constants/fields';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { listEmptyFields } from '@/lib/empty-fields';
import { joinList } from '@/lib/format/text';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

/** Empty rows fill the card up to this many rows. Further empty fields collapse into one row. */
const COLLAPSED_ROW_COUNT = 4;

type MeasurementGroupProps = {
  profile: Profile;
  measurements: CurrentMeasurements;
  fieldKeys: MeasurementKey[];
  isInitiallyExpanded?: boolean;
};

/** A card of recorded values, followed by an "Add" row for each empty field. */
export function MeasurementGroup({
  profile,
  measurements,
  fieldKeys,
  isInitiallyExpanded = false,
}: MeasurementGroupProps): ReactNode {
  const format = useFormat();
  const openEntry = useOpenEntry(profile.id);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  const recorded = fieldKeys.flatMap((key) => measurements[key] ?? []);
  const emptyFields = listEmptyFields(fieldKeys, measurements, format);
  const freeRowCount = Math.max(COLLAPSED_ROW_COUNT - recorded.length, 0);
  const isCollapsed = !isExpanded && emptyFields.length > freeRowCount + 1;
  const visibleFields = isCollapsed ? emptyFields.slice(0, freeRowCount) : emptyFields;

  return (
    <RowGroup>
      {recorded.map((measurement) => (
        <MeasurementRow key={measurement.fieldKey} profile={profile} measurement={measurement} />
      ))}
      {visibleFields.map(({ fieldKey, label }) => (
        <AddRow
          key={fieldKey}
          label={label}
          onPress={() => openEntry({ kind: 'measurement', fieldKey })}
        />
      ))}
      {isCollapsed && (
        <ListRow
          title={format.t('measurements.addMore')}
          titleColor="accent"
          caption={joinList(
            emptyFields.slice(freeRowCount).map(({ label }) => label),
            format.t,
          )}
          numberOfLines={1}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
